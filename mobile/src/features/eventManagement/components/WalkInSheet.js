import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { getErrorMessage } from '../../../api';
import {
  Button,
  Divider,
  FormTextField,
  IconTile,
  ListRow,
  Sheet,
  useConfirm,
  useToast,
} from '../../../components';
import { createRandomId } from '../../../utils/randomId';
import { createTextSchema } from '../../../utils/textSchema';
import { useIsServerReachable } from '../../connectivity/reachability';
import { useAddGuestMutation } from '../queries';
import { useSeatRequest } from '../useSeatRequest';

const MAX_NAME_LENGTH = 80;

const guestSchema = object({
  displayName: createTextSchema(MAX_NAME_LENGTH).required('Enter the player’s name.'),
});

/** Adds a guest by name, or leads to the scanner for a player's personal code. Open while mounted. */
export function WalkInSheet({ eventId, initialName, onScanCode, onClose }) {
  const isServerReachable = useIsServerReachable();
  const confirm = useConfirm();
  const showToast = useToast();
  // Makes a retry after a lost response return the guest instead of adding them again.
  const [requestId] = useState(createRandomId);
  const addGuest = useSeatRequest(useAddGuestMutation(eventId));
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { displayName: initialName },
    resolver: yupResolver(guestSchema),
  });
  const { isDirty, isSubmitting } = formState;

  const submitGuest = handleSubmit(async guest => {
    try {
      if (await addGuest({ ...guest, requestId })) {
        onClose();
        showToast(`${guest.displayName} is checked in`);
      }
    } catch (error) {
      setError('displayName', { message: getErrorMessage(error) });
    }
  });

  async function leaveSheet(onLeave) {
    const canLeave =
      !isDirty ||
      (await confirm({
        icon: 'pencil-off-outline',
        title: 'Discard this name?',
        message: 'The guest hasn’t been added yet.',
        confirmLabel: 'Discard name',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canLeave) {
      onLeave();
    }
  }

  return (
    <Sheet
      visible
      title="Add a walk-in"
      message="They’re checked in straight away."
      onClose={() => leaveSheet(onClose)}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Guest’s name"
        hint={
          isServerReachable
            ? 'Guests appear in the standings but earn no XP.'
            : 'You’re offline. Adding a walk-in needs a connection.'
        }
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : submitGuest}
      />
      <Button
        label="Add guest"
        loading={isSubmitting}
        disabled={!isServerReachable}
        onPress={submitGuest}
      />
      <Divider />
      <ListRow
        leading={<IconTile icon="qrcode-scan" />}
        title="Scan a personal code"
        subtitle="Players with Turnout show it from their profile, and earn XP."
        onPress={() => leaveSheet(onScanCode)}
      />
    </Sheet>
  );
}
