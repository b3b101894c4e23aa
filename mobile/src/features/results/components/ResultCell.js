import { useState } from 'react';

import { Input } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

export const PLACEMENT_CELL_WIDTH = 48;
// The cells have a fixed width, so their digits cannot follow the largest text sizes.
export const MAX_CELL_FONT_SCALE = 1.3;

/** A number input of a result row: the placement, or with `isPlacement` false a match count. */
export function ResultCell({
  label,
  isPlacement = false,
  hasError = false,
  onNext,
  ...inputProps
}) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Input
      aria-label={label}
      aria-invalid={hasError}
      inputMode="numeric"
      maxLength={isPlacement ? 3 : 2}
      maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
      placeholder="–"
      placeholderTextColor={hasError ? color.danger.text : color.fg.disabled}
      selectTextOnFocus
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.cell,
        isPlacement && styles.placement,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
      {...inputProps}
    />
  );
}

const createStyles = theme => ({
  cell: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignSelf: 'center',
    paddingVertical: 0,
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.color.stroke.strong,
    textAlign: 'center',
  },
  placement: {
    flexBasis: PLACEMENT_CELL_WIDTH,
    backgroundColor: theme.color.bg.control,
    fontFamily: theme.typography.headingSmall.fontFamily,
    fontSize: theme.typography.headingSmall.fontSize,
  },
  focused: { borderColor: theme.color.stroke.focus },
  invalid: {
    borderWidth: 2,
    borderColor: theme.color.danger.text,
    backgroundColor: theme.color.fixed.transparent,
  },
});
