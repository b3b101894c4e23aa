import { useController } from 'react-hook-form';

import { CodeField, FormTextField } from '../../../components';
import { CODE_LIFETIME_MINUTES, MIN_PASSWORD_LENGTH } from '../schemas';

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      // iOS offers saved passwords on a `username` field only.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  return (
    <FormTextField
      name="password"
      label="Password"
      icon="lock-outline"
      secureTextEntry
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <PasswordField
      autoComplete="new-password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      {...props}
    />
  );
}

export function MailedCodeField({ control, ...props }) {
  const { field, fieldState } = useController({ control, name: 'code' });
  return (
    <CodeField
      ref={field.ref}
      label="Code"
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      hint={`A code works for ${CODE_LIFETIME_MINUTES} minutes`}
      autoFocus
      {...props}
    />
  );
}
