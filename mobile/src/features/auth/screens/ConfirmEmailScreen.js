import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { getServerNow } from '../../../api';
import { useToast } from '../../../components';
import { MINUTE_MS } from '../../../utils/durations';
import { useCurrentUser } from '../../accounts/queries';
import { MailedCodeField } from '../components/fields';
import { FormScreen } from '../components/FormScreen';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useConfirmEmailMutation, useSendConfirmationCodeMutation } from '../queries';
import { CODE_LIFETIME_MINUTES, confirmEmailSchema } from '../schemas';
import { selectConfirmationCodeSentAt } from '../sessionSlice';
import { useMutationForm } from '../useMutationForm';

/** Calls `sendCode` at mount if the last mailed code has expired. */
function useExpiredCodeRenewal(sendCode) {
  const { createdAt } = useCurrentUser();
  const store = useStore();

  useEffect(() => {
    const sentAt = selectConfirmationCodeSentAt(store.getState()) ?? Date.parse(createdAt);
    if (getServerNow() - sentAt >= CODE_LIFETIME_MINUTES * MINUTE_MS) {
      sendCode();
    }
  }, [createdAt, sendCode, store]);
}

export function ConfirmEmailScreen({ navigation }) {
  const { email } = useCurrentUser();
  const showToast = useToast();
  const sendCodeMutation = useSendConfirmationCodeMutation();
  useExpiredCodeRenewal(sendCodeMutation.mutate);
  const mutation = useConfirmEmailMutation();
  const { control, submitForm } = useMutationForm({
    schema: confirmEmailSchema,
    defaultValues: { code: '' },
    mutation,
    onSuccess() {
      showToast('Email confirmed.');
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Confirm your email"
      subtitle={
        sendCodeMutation.isError
          ? `We couldn’t send a new code to ${email}.`
          : `Enter the 6-digit code we sent to ${email}.`
      }
      submitLabel="Confirm email"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <MailedCodeField control={control} returnKeyType="done" onSubmitEditing={submitForm} />
      <ResendCodeButton mutation={sendCodeMutation} />
    </FormScreen>
  );
}
