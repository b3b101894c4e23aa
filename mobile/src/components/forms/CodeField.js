import { View } from 'react-native';

import { Field } from './Field';
import { Input } from './Input';
import { useInputFrame } from './useInputFrame';
import { useStyles } from '../../theme';
import { Text } from '../basic/Text';

/**
 * A one-time code with one cell per character. One invisible input covers the cells, so paste,
 * autofill and screen readers work as in a plain field.
 */
export function CodeField({
  label,
  value,
  onChangeText,
  length = 6,
  error,
  hint,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { frameStyle, isFocused, focusHandlers } = useInputFrame({ error, onBlur });
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                frameStyle,
                styles.cell,
                index !== activeIndex && !error && styles.inactiveCell,
              ]}
            >
              <Text variant="headingMedium">{value[index]}</Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={text => onChangeText(text.replace(/[\s-]/g, '').slice(0, length))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          style={styles.input}
          {...focusHandlers}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const createStyles = theme => ({
  cells: { flexDirection: 'row', gap: theme.spacing[2] },
  cell: { flex: 1, minHeight: theme.size.listRow, justifyContent: 'center', paddingHorizontal: 0 },
  inactiveCell: { borderColor: theme.color.stroke.strong },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: theme.color.fixed.transparent,
  },
});
