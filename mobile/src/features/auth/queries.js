import {
  changePassword,
  confirmEmail,
  createAccount,
  createSession,
  resetPassword,
  sendConfirmationCode,
  sendResetCode,
} from './requests';
import { confirmationCodeSent } from './sessionSlice';
import { getServerNow, useApiClient, useExclusiveMutation } from '../../api';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CURRENT_USER_KEY } from '../accounts/queries';

/** Runs `request`, which resolves to a new session, and signs in with that session. */
function useSessionMutation(request) {
  const { apiClient, sessionManager } = useRuntime();
  return useExclusiveMutation({
    mutationFn: async body => sessionManager.startSession(await request(apiClient, body)),
  });
}

export function useSignInMutation() {
  return useSessionMutation(createSession);
}

export function useCreateAccountMutation() {
  return useSessionMutation(createAccount);
}

export function useSendResetCodeMutation() {
  const client = useApiClient();
  return useExclusiveMutation({ mutationFn: request => sendResetCode(client, request) });
}

export function useResetPasswordMutation() {
  return useSessionMutation(resetPassword);
}

export function useChangePasswordMutation() {
  const client = useApiClient();
  return useExclusiveMutation({ mutationFn: change => changePassword(client, change) });
}

export function useSendConfirmationCodeMutation() {
  const { apiClient, store } = useRuntime();
  return useExclusiveMutation({
    mutationFn: () => sendConfirmationCode(apiClient),
    onSuccess: () => store.dispatch(confirmationCodeSent(getServerNow())),
  });
}

export function useConfirmEmailMutation() {
  const { apiClient, queryClient } = useRuntime();
  return useExclusiveMutation({
    mutationFn: confirmation => confirmEmail(apiClient, confirmation),
    onSuccess: user => queryClient.setQueryData(CURRENT_USER_KEY, user),
  });
}
