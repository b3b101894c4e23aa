import { Text as NativeText } from 'react-native';

import { getToneColors } from './tones';
import { useTheme } from '../../theme';

// Headings scale less than body text, as on both platforms, so that one word still fits a line.
const MAX_FONT_SCALES = {
  numeral: 1,
  display: 1.3,
  headingLarge: 1.4,
  headingMedium: 1.6,
};
export const MAX_BODY_FONT_SCALE = 2;

// iOS shrinks the font but not a fixed line height. In a frame that is lower than that line height
// no size fits, and the text is drawn at 4 points.
const AUTOMATIC_LINE_HEIGHT = { lineHeight: undefined };

/** `variant` is a key of `theme.typography`. `color` overrides `tone`. */
export function Text({ variant = 'body', tone = 'default', color, align, style, ...props }) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_BODY_FONT_SCALE}
      style={[
        theme.typography[variant],
        { color: color ?? getToneColors(theme, tone).text, textAlign: align },
        props.adjustsFontSizeToFit && AUTOMATIC_LINE_HEIGHT,
        style,
      ]}
      {...props}
    />
  );
}
