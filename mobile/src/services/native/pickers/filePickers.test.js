import { pick } from '@react-native-documents/picker';
import ImageCropPicker from 'react-native-image-crop-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { cropImage, pickDocument, pickImage } from './filePickers';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const PHOTO = { uri: 'file:///cache/a.jpg', name: 'a.jpg', type: 'image/jpeg', size: 100 };

test('a picked image becomes a local file', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: PHOTO.uri, fileName: 'a.jpg', type: 'image/jpeg', fileSize: 100 }],
  });

  expect(await pickImage()).toEqual(PHOTO);
});

test('a cancelled image picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickImage()).toBeNull();
});

test.each(['/cache/b.jpg', 'file:///cache/b.jpg'])(
  'the cropped path %s becomes a URI',
  async path => {
    ImageCropPicker.openCropper.mockResolvedValue({ path, mime: 'image/jpeg', size: 50 });

    expect(await cropImage(PHOTO, 512)).toMatchObject({ uri: 'file:///cache/b.jpg' });
  },
);

test('a cancelled crop resolves to null', async () => {
  ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

  expect(await cropImage(PHOTO, 512)).toBeNull();
});

test('a document of unknown type gets a content type', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'standings', type: null, size: 10 }]);

  expect(await pickDocument()).toMatchObject({ type: 'application/octet-stream' });
});

test('a cancelled document picker resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument()).toBeNull();
});

test('any other picker failure rejects', async () => {
  pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

  await expect(pickDocument()).rejects.toEqual({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
});
