import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Banner } from './Banner';
import { Field } from '../forms/Field';

const announceMessage = AccessibilityInfo.announceForAccessibilityWithOptions;
const getAnnouncements = () => announceMessage.mock.calls.map(([message]) => message);

beforeEach(() => announceMessage.mockClear());

test.each([
  ['field', <Field error="Enter a title." />],
  ['banner', <Banner tone="danger" message="Enter a title." />],
])('the error of a %s is announced directly on iOS only', (description, element) => {
  render(element);

  expect(getAnnouncements()).toEqual(Platform.select({ ios: ['Enter a title.'], android: [] }));
});

test('an unchanged error is not announced again', () => {
  render(<Field error="Enter a title." />);
  announceMessage.mockClear();

  screen.rerender(<Field label="Title" error="Enter a title." />);

  expect(getAnnouncements()).toEqual([]);
});
