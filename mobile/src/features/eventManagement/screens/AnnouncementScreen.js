import { object } from 'yup';

import { getErrorMessage } from '../../../api';
import {
  Banner,
  Button,
  Footer,
  FormScrollView,
  FormTextField,
  Header,
  IconLabel,
  Screen,
  useToast,
} from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { formatCount } from '../../../utils/numbers';
import { countCodePoints } from '../../../utils/text';
import { createTextSchema } from '../../../utils/textSchema';
import { useMutationForm } from '../../auth/useMutationForm';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useEventQuery } from '../../events/queries';
import { useSendAnnouncementMutation } from '../queries';

const MAX_MESSAGE_LENGTH = 500;

const announcementSchema = object({
  message: createTextSchema(MAX_MESSAGE_LENGTH).required('Write a message first.'),
});

function describeRecipients({ registeredCount, waitlistCount }) {
  if (registeredCount === 0) {
    return 'Nobody has registered yet, so there is nobody to tell.';
  }
  const audience = waitlistCount > 0 ? 'Registered and waitlisted players' : 'Registered players';
  return `${audience} get it as a notification.`;
}

export function AnnouncementScreen({ route }) {
  const { eventId } = route.params;
  const event = useEventQuery(eventId).data;
  const isServerReachable = useIsServerReachable();
  const showToast = useToast();
  const announcementMutation = useSendAnnouncementMutation(eventId, ({ recipientCount }) =>
    showToast(`Sent to ${formatCount(recipientCount, 'player')}`),
  );
  const { control, submitForm, watch, formState } = useMutationForm({
    schema: announcementSchema,
    defaultValues: { message: '' },
    mutation: announcementMutation,
    onSuccess: () => leaveScreen(),
  });
  const leaveScreen = useDiscardConfirmation(formState.isDirty);
  const { error } = announcementMutation;

  return (
    <Screen>
      <Header leading="close" title="Announcement" subtitle={event?.title} />
      <FormScrollView>
        <ConnectionBanner message="Offline – sending needs a connection" />
        <FormTextField
          control={control}
          name="message"
          label="Message"
          placeholder="Doors open 15 minutes late tonight. Please use the side entrance."
          hint={`${countCodePoints(watch('message'))} of ${MAX_MESSAGE_LENGTH} characters`}
          multiline
          autoFocus
        />
        {event && <IconLabel icon="bell-outline" label={describeRecipients(event)} />}
      </FormScrollView>
      <Footer note={error && <Banner tone="danger" message={getErrorMessage(error)} />}>
        <Button
          icon={isServerReachable ? 'bullhorn-outline' : 'cloud-off-outline'}
          label="Send announcement"
          loading={announcementMutation.isPending}
          disabled={!isServerReachable || event?.registeredCount === 0}
          onPress={submitForm}
        />
      </Footer>
    </Screen>
  );
}
