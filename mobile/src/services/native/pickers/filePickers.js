import { errorCodes, pick } from '@react-native-documents/picker';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

/** Resolves to `null` when `promise` rejects with `cancellationCode`. */
function catchCancellation(promise, cancellationCode) {
  return promise.catch(error => (error.code === cancellationCode ? null : Promise.reject(error)));
}

/** Opens the system's photo picker, which needs no permission. */
export async function pickImage() {
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (response.errorCode) {
    throw new Error(`Image picker failed with errorCode=${response.errorCode}`);
  }
  if (response.didCancel) {
    return null;
  }
  const [{ uri, fileName, type, fileSize }] = response.assets;
  return { uri, name: fileName, type, size: fileSize ?? null };
}

export async function cropImage(file, size) {
  const image = await catchCancellation(
    ImageCropPicker.openCropper({
      path: file.uri,
      mediaType: 'photo',
      width: size,
      height: size,
      cropperCircleOverlay: true,
      cropperToolbarTitle: 'Move and scale',
    }),
    'E_PICKER_CANCELLED',
  );
  if (image === null) {
    return null;
  }
  // Android returns a URI and iOS a path.
  const uri = image.path.startsWith('/') ? `file://${image.path}` : image.path;
  return { uri, name: 'photo.jpg', type: image.mime, size: image.size };
}

/** Offers every file type, because storage providers label CSV files inconsistently. */
export async function pickDocument() {
  const documents = await catchCancellation(
    pick({ mode: 'import' }),
    errorCodes.OPERATION_CANCELED,
  );
  if (documents === null) {
    return null;
  }
  const [{ uri, name, type, size }] = documents;
  // Android rejects a multipart upload whose file has no content type.
  return { uri, name: name ?? 'document', type: type ?? 'application/octet-stream', size };
}
