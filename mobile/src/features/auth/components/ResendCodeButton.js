import { Button } from '../../../components';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useToastCallbacks } from '../useToastCallbacks';

/** Mails a new code through `mutation`, which is called with `variables`. */
export function ResendCodeButton({ mutation, variables }) {
  const toastCallbacks = useToastCallbacks('A new code is on its way.');
  const isServerReachable = useIsServerReachable();

  return (
    <Button
      variant="link"
      label="Send a new code"
      loading={mutation.isPending}
      disabled={!isServerReachable}
      onPress={() => mutation.mutate(variables, toastCallbacks)}
    />
  );
}
