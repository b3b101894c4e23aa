import { Platform, TextInput } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { MAX_BODY_FONT_SCALE } from '../basic/Text';

/** A themed `TextInput` without a frame. The enclosing frame shows the focus. */
export function Input({ style, ...props }) {
  const { color, scheme } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
      placeholderTextColor={color.fg.disabled}
      // iOS derives a translucent highlight from this colour; Android paints it as it is.
      selectionColor={Platform.OS === 'ios' ? color.stroke.focus : color.fixed.textSelection}
      selectionHandleColor={color.stroke.focus}
      cursorColor={color.stroke.focus}
      keyboardAppearance={scheme}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const createStyles = theme => ({
  // No lineHeight: iOS draws single-line input text off-centre with it.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: theme.spacing[2],
    fontFamily: theme.typography.body.fontFamily,
    fontSize: theme.typography.body.fontSize,
    color: theme.color.fg.default,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
