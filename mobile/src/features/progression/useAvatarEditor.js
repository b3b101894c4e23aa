import { useState } from 'react';

import { useUpdateAvatarMutation } from './queries';
import { ApiError } from '../../api';
import { useToast } from '../../components';
import { useServices } from '../../services/ServicesContext';

const AVATAR_SIZE_PX = 512;
const UNREADABLE_PHOTO_MESSAGE = 'That photo couldn’t be used. Try another one.';

/** Both functions report their outcome in a toast and resolve to whether the avatar changed. */
export function useAvatarEditor() {
  const { pickers } = useServices();
  const showToast = useToast();
  const mutation = useUpdateAvatarMutation();
  const [isPending, setIsPending] = useState(false);

  async function saveAvatar(file) {
    await mutation.mutateAsync(file);
    showToast(file ? 'Photo updated.' : 'Photo removed.');
    return true;
  }

  async function cropAndSaveAvatar(getPhoto) {
    const photo = await getPhoto();
    const croppedPhoto = photo && (await pickers.cropImage(photo, AVATAR_SIZE_PX));
    return croppedPhoto ? saveAvatar(croppedPhoto) : false;
  }

  async function trackUpdate(update) {
    setIsPending(true);
    try {
      return await update;
    } catch (error) {
      showToast(error instanceof ApiError ? error.message : UNREADABLE_PHOTO_MESSAGE, {
        tone: 'danger',
      });
      return false;
    } finally {
      setIsPending(false);
    }
  }

  return {
    isPending,
    /** `getPhoto` resolves to a file, or to null when the user cancels. */
    replaceAvatar: getPhoto => trackUpdate(cropAndSaveAvatar(getPhoto)),
    removeAvatar: () => trackUpdate(saveAvatar(null)),
  };
}
