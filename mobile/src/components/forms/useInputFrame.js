import { useState } from 'react';

import { useStyles } from '../../theme';

/** Returns the style of an input's border box, and the handlers that track its focus. */
export function useInputFrame({ error, onFocus, onBlur }) {
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    frameStyle: [styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid],
    focusHandlers: {
      onFocus: event => {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur: event => {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}

const createStyles = theme => ({
  frame: {
    minHeight: theme.size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    paddingHorizontal: theme.spacing[3.5],
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.color.stroke.strong,
    backgroundColor: theme.color.bg.input,
  },
  focused: { borderColor: theme.color.stroke.focus },
  invalid: { borderColor: theme.color.danger.text },
});
