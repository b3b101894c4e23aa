import { MailedCodeField, NewPasswordField } from '../components/fields';
import { FormScreen } from '../components/FormScreen';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { useResetPasswordMutation, useSendResetCodeMutation } from '../queries';
import { resetPasswordSchema } from '../schemas';
import { useMutationForm } from '../useMutationForm';

export function ResetPasswordScreen({ route }) {
  const { email } = route.params;
  const sendCodeMutation = useSendResetCodeMutation();
  const mutation = useResetPasswordMutation();
  const { control, setFocus, submitForm } = useMutationForm({
    schema: resetPasswordSchema,
    defaultValues: { email, code: '', password: '' },
    mutation,
  });

  return (
    <FormScreen
      title="Check your email"
      subtitle={`If ${email} has an account, a 6-digit code is on its way.`}
      submitLabel="Save and sign in"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <MailedCodeField
        control={control}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} label="New password" onSubmitEditing={submitForm} />
      <ResendCodeButton mutation={sendCodeMutation} variables={{ email }} />
    </FormScreen>
  );
}
