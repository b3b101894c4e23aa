import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deliverNotifications } from './deliverNotifications';
import { updateReminderPreferences, useNotificationsQuery } from './queries';
import { queryKeys } from '../../api';
import { useRuntime } from '../../runtime/RuntimeContext';

function getAffectedKeys({ eventId, storeId } = {}) {
  return [
    queryKeys.me(),
    eventId && queryKeys.event(eventId),
    storeId && queryKeys.stores(),
  ].filter(Boolean);
}

/** Connects the push service to the signed-in account. */
export function usePushMessages() {
  const runtime = useRuntime();
  const { apiClient, queryClient } = runtime;
  const { push } = runtime.services;

  // Runs at every launch, which is also how a failed registration is retried.
  const { mutate: registerToken } = useMutation({
    mutationFn: async () =>
      updateReminderPreferences(apiClient, { pushToken: await push.registerToken() }),
  });
  useEffect(() => registerToken(), [registerToken]);

  useEffect(
    () =>
      push.onMessage(message => {
        getAffectedKeys(message.data).forEach(queryKey =>
          queryClient.invalidateQueries({ queryKey }),
        );
      }),
    [push, queryClient],
  );

  const { data: notifications } = useNotificationsQuery();
  useEffect(() => {
    deliverNotifications(runtime);
  }, [notifications, runtime]);
}
