import { getErrorMessage } from '../../../api';
import { Button, useToast } from '../../../components';
import { useIsServerReachable } from '../../connectivity/reachability';

/** Mails a new code through `mutation`, which is called with `variables`. */
export function ResendCodeButton({ mutation, variables }) {
  const showToast = useToast();
  const isServerReachable = useIsServerReachable();

  function resendCode() {
    mutation.mutate(variables, {
      onSuccess: () => showToast('A new code is on its way.'),
      onError: error => showToast(getErrorMessage(error), { tone: 'danger' }),
    });
  }

  return (
    <Button
      variant="link"
      label="Send a new code"
      loading={mutation.isPending}
      disabled={!isServerReachable}
      onPress={resendCode}
    />
  );
}
