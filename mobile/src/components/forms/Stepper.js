import { View } from 'react-native';

import { Field } from './Field';
import { Input } from './Input';
import { useInputFrame } from './useInputFrame';
import { useStyles } from '../../theme';
import { IconButton } from '../basic/IconButton';

/**
 * An integer field. The buttons stay within `min` and `max`. A typed value is passed on as it is
 * (null when empty), for the form to validate.
 */
export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = 999,
  step = 1,
  error,
  hint,
  disabled = false,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { frameStyle, focusHandlers } = useInputFrame({ error, onBlur });

  function addToValue(delta) {
    onChange(Math.min(max, Math.max(min, (value ?? 0) + delta)));
  }

  function handleChangeText(text) {
    if (/^\d*$/.test(text)) {
      onChange(text === '' ? null : Number(text));
    }
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={[frameStyle, styles.frame]}>
        <IconButton
          variant="plain"
          icon="minus"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={() => addToValue(-step)}
        />
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={String(value ?? '')}
          onChangeText={handleChangeText}
          readOnly={disabled}
          inputMode="numeric"
          maxLength={String(max).length + 1}
          selectTextOnFocus
          style={styles.input}
          {...focusHandlers}
          {...inputProps}
        />
        <IconButton
          variant="plain"
          icon="plus"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => addToValue(step)}
        />
      </View>
    </Field>
  );
}

const createStyles = theme => ({
  frame: { gap: 0, paddingHorizontal: theme.spacing[0.5] },
  input: { textAlign: 'center', fontFamily: theme.typography.bodyStrong.fontFamily },
});
