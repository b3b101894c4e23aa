import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys, useApiClient } from '../../api';

const MY_REGISTRATIONS_KEY = queryKeys.me('registrations');
const PERSONAL_CODE_KEY = queryKeys.me('personal-code');

/** @returns {Promise<import('../../api/schema').PlayerRegistration[]>} */
async function fetchMyRegistrations(client) {
  const response = await client.get('/me/registrations');
  return response.data.items;
}

/** @returns {Promise<import('../../api/schema').RegistrationResponse>} */
async function createRegistration(client, eventId) {
  const response = await client.post(`/events/${eventId}/registrations`);
  return response.data;
}

async function cancelRegistration(client, registrationId) {
  await client.delete(`/registrations/${registrationId}`);
}

/** @returns {Promise<import('../../api/schema').PersonalCodeResponse>} */
async function fetchPersonalCode(client) {
  const response = await client.get('/me/personal-code');
  return response.data;
}

/** @returns {Promise<import('../../api/schema').PersonalCodeResponse>} */
async function resetPersonalCode(client) {
  const response = await client.post('/me/personal-code/reset');
  return response.data;
}

export function getMyRegistrationsOptions(client) {
  return queryOptions({
    queryKey: MY_REGISTRATIONS_KEY,
    queryFn: () => fetchMyRegistrations(client),
  });
}

export function useMyRegistrationsQuery() {
  return useQuery(getMyRegistrationsOptions(useApiClient()));
}

/**
 * Writes the player's `registration` for an event (null for none) into the saved list before the
 * refetch, so the QR code and the reminders are right even if the network drops at this moment.
 */
function saveRegistration(queryClient, eventId, registration) {
  queryClient.setQueryData(MY_REGISTRATIONS_KEY, (registrations = []) => {
    const otherRegistrations = registrations.filter(item => item.eventId !== eventId);
    return registration ? [...otherRegistrations, registration] : otherRegistrations;
  });
  [MY_REGISTRATIONS_KEY, queryKeys.event(eventId), queryKeys.search(), queryKeys.stores()].forEach(
    queryKey => queryClient.invalidateQueries({ queryKey }),
  );
}

export function useCreateRegistrationMutation(event) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createRegistration(client, event.id),
    onSuccess: registration => saveRegistration(queryClient, event.id, { ...registration, event }),
  });
}

export function useCancelRegistrationMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: registration => cancelRegistration(client, registration.id),
    onSuccess: (_, registration) => saveRegistration(queryClient, registration.eventId, null),
  });
}

export function usePersonalCodeQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: PERSONAL_CODE_KEY, queryFn: () => fetchPersonalCode(client) });
}

export function useResetPersonalCodeMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => resetPersonalCode(client),
    onSuccess: personalCode => queryClient.setQueryData(PERSONAL_CODE_KEY, personalCode),
  });
}
