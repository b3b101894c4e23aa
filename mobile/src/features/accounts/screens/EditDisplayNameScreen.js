import { useDiscardConfirmation } from '../../../navigation/useDiscardConfirmation';
import { FormScreen } from '../../auth/components/FormScreen';
import { useMutationForm } from '../../auth/useMutationForm';
import { DisplayNameField } from '../components/DisplayNameField';
import { useCurrentUser, useUpdateProfileMutation } from '../queries';
import { displayNameSchema } from '../schemas';

const SUBTITLES = {
  player: 'Stores and other players see it in lists and standings.',
  organizer: 'Your store’s staff see it.',
};

export function EditDisplayNameScreen() {
  const user = useCurrentUser();
  const mutation = useUpdateProfileMutation();
  const { control, formState, submitForm } = useMutationForm({
    schema: displayNameSchema,
    defaultValues: { displayName: user.displayName ?? '' },
    mutation,
    onSuccess: () => leaveScreen(),
  });
  const leaveScreen = useDiscardConfirmation(formState.isDirty);

  return (
    <FormScreen
      title="Your name"
      subtitle={SUBTITLES[user.role]}
      submitLabel="Save name"
      mutation={mutation}
      onSubmit={submitForm}
    >
      <DisplayNameField control={control} autoFocus onSubmitEditing={submitForm} />
    </FormScreen>
  );
}
