import { EmailField } from '../components/fields';
import { FormScreen } from '../components/FormScreen';
import { useSendResetCodeMutation } from '../queries';
import { forgotPasswordSchema } from '../schemas';
import { useMutationForm } from '../useMutationForm';

export function ForgotPasswordScreen({ navigation, route }) {
  const mutation = useSendResetCodeMutation();
  const { control, submitForm } = useMutationForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params.email },
    mutation,
    onSuccess: ({ email }) => navigation.navigate('ResetPassword', { email }),
  });

  return (
    <FormScreen
      title="Forgot your password?"
      subtitle="We’ll email you a code to choose a new one."
      submitLabel="Send code"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <EmailField control={control} autoFocus returnKeyType="send" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
