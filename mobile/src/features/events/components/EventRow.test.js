import { screen } from '@testing-library/react-native';

import { EventRow } from './EventRow';
import { buildEvent, buildInstant, renderScreen } from '../../../../testing';
import { MINUTE_MS } from '../../../utils/durations';

test.each([
  ['4 left', { capacity: 32, registeredCount: 28 }],
  ['Full', { capacity: 8, registeredCount: 8 }],
  ['Closed', { startsAt: buildInstant(10 * MINUTE_MS) }],
  ['Started', { state: 'in_progress' }],
])('the row shows the availability %p', async (expectedText, overrides) => {
  const event = buildEvent(overrides);

  await renderScreen(() => <EventRow event={event} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
