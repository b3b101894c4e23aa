import { Text } from '../../../components';

/** Shrinks a display name to fit. A single word stays on one line instead of breaking apart. */
export function FittedName({ name, ...textProps }) {
  return (
    <Text
      numberOfLines={/\s/.test(name) ? 2 : 1}
      adjustsFontSizeToFit
      minimumFontScale={0.75}
      {...textProps}
    >
      {name}
    </Text>
  );
}
