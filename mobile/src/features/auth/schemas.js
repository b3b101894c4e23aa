import { object, string } from 'yup';

import { countCodePoints } from '../../utils/text';

export const CODE_LIFETIME_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
// The limit of bcrypt.
const MAX_PASSWORD_BYTES = 72;

// yup's own email rule rejects non-ASCII addresses, which the server accepts.
const email = string()
  .trim()
  .required('Enter your email address.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'Enter an email address like name@example.com.',
    excludeEmptyString: true,
  });

const existingPassword = string().required('Enter your password.');

const newPassword = string()
  .test(
    'min-length',
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    value => countCodePoints(value) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    'max-bytes',
    `That’s too long. Use up to ${MAX_PASSWORD_BYTES} plain letters; accents and emoji count for more.`,
    value => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES,
  );

const code = string().matches(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const signInSchema = object({ email, password: existingPassword });
export const createAccountSchema = object({ email, password: newPassword });
export const forgotPasswordSchema = object({ email });
export const resetPasswordSchema = object({ code, password: newPassword });
export const changePasswordSchema = object({
  currentPassword: existingPassword,
  password: newPassword,
});
export const confirmEmailSchema = object({ code });
