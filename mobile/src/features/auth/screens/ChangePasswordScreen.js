import { useToast } from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { NewPasswordField, PasswordField } from '../components/fields';
import { FormScreen } from '../components/FormScreen';
import { useChangePasswordMutation } from '../queries';
import { changePasswordSchema } from '../schemas';
import { useMutationForm } from '../useMutationForm';

export function ChangePasswordScreen() {
  const showToast = useToast();
  const mutation = useChangePasswordMutation();
  const { control, formState, setFocus, submitForm } = useMutationForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', password: '' },
    mutation,
    onSuccess() {
      showToast('Password changed.');
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardConfirmation(formState.isDirty);

  return (
    <FormScreen
      title="Change password"
      subtitle="Your other devices will be signed out."
      submitLabel="Save password"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} label="New password" onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
