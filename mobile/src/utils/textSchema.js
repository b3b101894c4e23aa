import { string } from 'yup';

import { formatNumber } from './numbers';
import { countCodePoints } from './text';

/** A trimmed form field of at most `maxLength` code points. */
export function createTextSchema(maxLength) {
  return string()
    .trim()
    .test(
      'max-length',
      `Use at most ${formatNumber(maxLength)} characters.`,
      (text = '') => countCodePoints(text) <= maxLength,
    );
}
