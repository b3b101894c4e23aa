import { act } from '@testing-library/react-native';

import { useEventWithFallbackQuery } from './queries';
import { buildEvent, buildRegistration, renderAppHook } from '../../../testing';
import { queryKeys } from '../../api';

test.each([
  ['its saved details', { detailsSavedAt: 2, listSavedAt: 1 }, 'Details title'],
  ['a saved list', { detailsSavedAt: 1, listSavedAt: 2 }, 'List title'],
])(
  'offline, an event comes from %s when that copy is the newest',
  async (source, { detailsSavedAt, listSavedAt }, expectedTitle) => {
    const event = buildEvent({ title: 'Details title' });
    const registrations = [buildRegistration({ event: { ...event, title: 'List title' } })];
    const { queryClient, rerender, result } = await renderAppHook(useEventWithFallbackQuery, {
      isOnline: false,
    });
    queryClient.setQueryData(queryKeys.event(event.id), event, { updatedAt: detailsSavedAt });
    queryClient.setQueryData(queryKeys.me('registrations'), registrations, {
      updatedAt: listSavedAt,
    });

    await act(async () => rerender(event.id));

    expect(result.current.data.title).toBe(expectedTitle);
  },
);
