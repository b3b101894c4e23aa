import { object, string } from 'yup';

import { countCodePoints } from '../../utils/text';

const MIN_NAME_LENGTH = 3;
const MAX_NAME_LENGTH = 24;

export const NAME_LENGTH_HINT = `${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters`;

export const displayNameSchema = object({
  displayName: string()
    .transform(value => value.trim().normalize('NFC'))
    .test('length', `Use ${NAME_LENGTH_HINT}.`, value => {
      const length = countCodePoints(value);
      return length >= MIN_NAME_LENGTH && length <= MAX_NAME_LENGTH;
    })
    .matches(/^\P{Cc}*$/u, 'Remove tabs and line breaks.'),
});
