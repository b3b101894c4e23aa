import { Field } from './Field';
import { useInputFrame } from './useInputFrame';
import { useStyles } from '../../theme';
import { Icon } from '../basic/Icon';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';

/** A button that looks like an input and opens a picker. `value` is the text to show. */
export function SelectField({
  label,
  value,
  placeholder = 'Choose',
  icon,
  iconColor,
  hasChevron = true,
  error,
  hint,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const { frameStyle } = useInputFrame({ error });
  const text = value || placeholder;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        aria-label={`${label}: ${text}`}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        style={frameStyle}
        {...props}
      >
        {icon && <Icon name={icon} size={20} tone="muted" color={iconColor} />}
        <Text
          tone={value && !disabled ? 'default' : 'disabled'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        {hasChevron && <Icon name="chevron-down" size={20} tone="muted" style={styles.chevron} />}
      </Touchable>
    </Field>
  );
}

const createStyles = theme => ({
  value: { flex: 1 },
  chevron: { marginHorizontal: -theme.spacing[1] },
});
