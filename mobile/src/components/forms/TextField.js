import { useState } from 'react';
import { View } from 'react-native';

import { Field } from './Field';
import { Input } from './Input';
import { useInputFrame } from './useInputFrame';
import { useStyles } from '../../theme';
import { Icon } from '../basic/Icon';
import { IconButton } from '../basic/IconButton';
import { Text } from '../basic/Text';

/** Other props, `ref` included, go to the `TextInput`. */
export function TextField({
  label,
  error,
  hint,
  icon,
  prefix,
  trailing,
  secureTextEntry = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { frameStyle, focusHandlers } = useInputFrame({ error, onFocus, onBlur });
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={frameStyle}>
        {icon && <Icon name={icon} size={20} tone="muted" />}
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          style={multiline && styles.multiline}
          {...focusHandlers}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const createStyles = theme => ({
  multiline: {
    minHeight: theme.size.textArea,
    paddingTop: theme.spacing[3.5],
    paddingBottom: theme.spacing[3.5],
    lineHeight: theme.typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  revealButton: { marginRight: -theme.spacing[2] },
});
