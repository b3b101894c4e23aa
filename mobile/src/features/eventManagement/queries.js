import { useMutation } from '@tanstack/react-query';

import { useEventMutation } from './useEventMutation';
import { useApiClient, useExclusiveMutation } from '../../api';

/** @typedef {import('../../api/schema').OrganizerRegistration} OrganizerRegistration */

/**
 * @param {'start' | 'finalize' | 'reopen'} transition
 * @returns {Promise<import('../../api/schema').EventDetail>}
 */
export async function changeEventState(client, eventId, transition) {
  const response = await client.post(`/events/${eventId}/${transition}`);
  return response.data;
}

/**
 * @param {import('../../api/schema').GuestCreate} guest
 * @returns {Promise<OrganizerRegistration>}
 */
export async function addGuest(client, eventId, guest) {
  const response = await client.post(`/events/${eventId}/guests`, guest);
  return response.data;
}

/**
 * @param {import('../../api/schema').WalkInCreate} walkIn
 * @returns {Promise<OrganizerRegistration>}
 */
async function addWalkIn(client, eventId, walkIn) {
  const response = await client.post(`/events/${eventId}/walk-ins`, walkIn);
  return response.data;
}

/**
 * @param {{registrationId: string} & import('../../api/schema').AdmissionCreate} admission
 * @returns {Promise<OrganizerRegistration>}
 */
export async function admitPlayer(client, { registrationId, ...admission }) {
  const response = await client.post(`/registrations/${registrationId}/admission`, admission);
  return response.data;
}

/** @param {{registrationId: string} & import('../../api/schema').RegistrationUpdate} update */
async function setFeePaid(client, { registrationId, feePaid }) {
  await client.patch(`/registrations/${registrationId}`, { feePaid });
}

/** @param {OrganizerRegistration['id']} registrationId */
async function undoCheckIn(client, registrationId) {
  await client.delete(`/registrations/${registrationId}/checkin`);
}

/** @param {OrganizerRegistration['id']} registrationId */
async function removePlayer(client, registrationId) {
  await client.post(`/registrations/${registrationId}/removal`);
}

/** @returns {Promise<import('../../api/schema').AnnouncementResponse>} */
async function sendAnnouncement(client, eventId, { message }) {
  const response = await client.post(`/events/${eventId}/announcements`, { message });
  return response.data;
}

/** @param {import('../../api/schema').ExportContent} content */
async function requestExport(client, eventId, content) {
  await client.post(`/events/${eventId}/exports`, { content });
}

export function useStartEventMutation(eventId) {
  return useEventMutation(eventId, client => changeEventState(client, eventId, 'start'));
}

export function useAddGuestMutation(eventId) {
  return useEventMutation(eventId, (client, guest) => addGuest(client, eventId, guest));
}

export function useAddWalkInMutation(eventId) {
  return useEventMutation(eventId, (client, walkIn) => addWalkIn(client, eventId, walkIn));
}

export function useAdmitPlayerMutation(eventId) {
  return useEventMutation(eventId, admitPlayer);
}

export function useSetFeePaidMutation(eventId) {
  return useEventMutation(eventId, setFeePaid);
}

export function useUndoCheckInMutation(eventId) {
  return useEventMutation(eventId, undoCheckIn);
}

export function useRemovePlayerMutation(eventId) {
  return useEventMutation(eventId, removePlayer);
}

export function useSendAnnouncementMutation(eventId, onSuccess) {
  const client = useApiClient();
  return useExclusiveMutation({
    mutationFn: announcement => sendAnnouncement(client, eventId, announcement),
    onSuccess,
  });
}

export function useExportMutation(eventId) {
  const client = useApiClient();
  return useMutation({ mutationFn: content => requestExport(client, eventId, content) });
}
