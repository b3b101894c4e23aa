import { FormTextField } from '../../../components';
import { NAME_LENGTH_HINT } from '../schemas';

export function DisplayNameField(props) {
  return (
    <FormTextField
      name="displayName"
      label="Display name"
      hint={NAME_LENGTH_HINT}
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
