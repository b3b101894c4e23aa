import { queryKeys } from '../../src/api';
import { buildCheckInPayload, buildPersonalPayload } from '../../src/utils/qrPayload';

function listOwnCodes(queryClient) {
  const registrations = queryClient.getQueryData(queryKeys.me('registrations')) ?? [];
  const personalCode = queryClient.getQueryData(queryKeys.me('personal-code'));
  const passes = registrations.map(registration => ({
    label: registration.event.title,
    payload: buildCheckInPayload(registration),
  }));
  return personalCode
    ? [...passes, { label: 'Personal code', payload: buildPersonalPayload(personalCode.token) }]
    : passes;
}

function listOpenEventCodes(queryClient) {
  return queryClient
    .getQueriesData({ type: 'active', predicate: query => query.queryKey[2] === 'registrations' })
    .flatMap(([[, eventId], registrations = []]) =>
      registrations.map(({ displayName, status, checkInToken }) => ({
        label: `${displayName} (${status})`,
        payload: buildCheckInPayload({ eventId, checkInToken }),
      })),
    );
}

/** Returns a player's own QR codes, or those of the event that an organizer has open. */
export function listQrCodes(queryClient) {
  return [...listOwnCodes(queryClient), ...listOpenEventCodes(queryClient)];
}
