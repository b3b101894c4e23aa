import { createEventInvalidator } from './createEventInvalidator';
import { queryKeys } from '../../api';
import { createQueryClient } from '../../api/createQueryClient';

test.each([
  ['the event’s standings', queryKeys.event('a', 'standings'), [], true],
  ['another event', queryKeys.event('b'), { id: 'b' }, false],
  ['a paged search that lists it', queryKeys.search(), { pages: [{ items: [{ id: 'a' }] }] }, true],
  ['a search that does not list it', queryKeys.search(), { items: [{ id: 'b' }] }, false],
  ['a registration in it', queryKeys.me('registrations'), [{ id: 'r', event: { id: 'a' } }], true],
  ['the profile', queryKeys.me('profile'), { id: 'u' }, false],
])(
  'decides whether a changed event invalidates %s',
  async (description, queryKey, data, expected) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(queryKey, data);

    await createEventInvalidator(queryClient)('a');

    expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(expected);
  },
);

test('combines the changes that arrive during a refetch into one more', async () => {
  const queryClient = createQueryClient();
  const invalidateQueries = jest.spyOn(queryClient, 'invalidateQueries');
  const invalidateEvent = createEventInvalidator(queryClient);

  await Promise.all(Array.from({ length: 50 }, () => invalidateEvent('a')));

  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});
