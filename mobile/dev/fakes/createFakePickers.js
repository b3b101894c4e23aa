import { useEffect, useState } from 'react';

/** Each picker answers with the value set through its control, or else opens one of `dialogs`. */
export function createFakePickers(dialogs) {
  const nextValues = new Map();

  function takeNextValue(name) {
    const value = nextValues.get(name);
    nextValues.delete(name);
    return value;
  }

  async function pickFile(name, openDialog) {
    if (!nextValues.has(name)) {
      return openDialog();
    }
    const file = takeNextValue(name);
    return file && dialogs.createLocalFile(file);
  }

  function DateTimePicker(props) {
    const { onConfirm } = props;
    const [isAnswered] = useState(() => nextValues.has('date'));
    useEffect(() => {
      if (nextValues.has('date')) {
        onConfirm(new Date(takeNextValue('date')));
      }
    }, [onConfirm]);
    return isAnswered ? null : <dialogs.DateTimeDialog {...props} />;
  }

  return {
    service: {
      DateTimePicker,
      pickImage: () => pickFile('image', () => dialogs.openFileDialog('image/*')),
      cropImage: async file => file,
      pickDocument: () => pickFile('document', () => dialogs.openFileDialog('')),
    },
    takePhoto: () => pickFile('image', dialogs.createSamplePhoto),
    controls: {
      /** @param {Date | string} date */
      setNextDate(date) {
        nextValues.set('date', date);
      },
      /** Sets what the gallery or the camera returns; `null` cancels. */
      setNextImage(file) {
        nextValues.set('image', file);
      },
      setNextDocument(file) {
        nextValues.set('document', file);
      },
    },
  };
}

/** Dialogs for an environment without a user: they draw nothing and pick nothing. */
export const HEADLESS_DIALOGS = {
  DateTimeDialog: () => null,
  openFileDialog: async () => null,
  createLocalFile: file => ({ uri: `file:///${file.name}`, size: null, ...file }),
  createSamplePhoto: async () =>
    HEADLESS_DIALOGS.createLocalFile({ name: 'photo.jpg', type: 'image/jpeg' }),
};
