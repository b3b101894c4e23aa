import { useToast } from '../../../components';
import { useCurrentUser } from '../../accounts/queries';
import { MailedCodeField } from '../components/fields';
import { FormScreen } from '../components/FormScreen';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useConfirmEmailMutation, useSendConfirmationCodeMutation } from '../queries';
import { confirmEmailSchema } from '../schemas';
import { useMutationForm } from '../useMutationForm';

export function ConfirmEmailScreen({ navigation }) {
  const { email } = useCurrentUser();
  const showToast = useToast();
  const sendCodeMutation = useSendConfirmationCodeMutation();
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
      subtitle={`Enter the 6-digit code we sent to ${email}.`}
      submitLabel="Confirm email"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <MailedCodeField control={control} returnKeyType="done" onSubmitEditing={submitForm} />
      <ResendCodeButton mutation={sendCodeMutation} />
    </FormScreen>
  );
}
