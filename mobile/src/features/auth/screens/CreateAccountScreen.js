import { Button } from '../../../components';
import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { useOpenServerPage } from '../../accounts/useOpenServerPage';
import { EmailField, NewPasswordField } from '../components/fields';
import { FormScreen } from '../components/FormScreen';
import { useCreateAccountMutation } from '../queries';
import { createAccountSchema } from '../schemas';
import { useMutationForm } from '../useMutationForm';

const SUBTITLES = {
  player: 'Other players never see your email.',
  organizer: 'You’ll set up or join your store next.',
};

export function CreateAccountScreen({ route }) {
  const { role } = route.params;
  const openServerPage = useOpenServerPage();
  const mutation = useCreateAccountMutation();
  const { control, formState, setFocus, submitForm } = useMutationForm({
    schema: createAccountSchema,
    defaultValues: { email: '', password: '', role },
    mutation,
  });
  useDiscardConfirmation(formState.isDirty);

  return (
    <FormScreen
      title="Create your account"
      subtitle={SUBTITLES[role]}
      stepLabel="Step 2 of 3"
      submitLabel="Create account"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <EmailField
        control={control}
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField control={control} onSubmitEditing={submitForm} />
      <Button
        variant="link"
        compact
        label="How we use your data"
        onPress={() => openServerPage('/privacy')}
      />
    </FormScreen>
  );
}
