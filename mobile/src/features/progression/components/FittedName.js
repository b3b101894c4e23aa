import { Text } from '../../../components';

const MAX_SINGLE_LINE_LENGTH = 13;

/**
 * Shrinks a display name to fit. A short word stays on one line instead of breaking apart. Longer
 * names get two lines, because Fabric ignores `minimumFontScale` and would shrink them to 4 points.
 */
export function FittedName({ name, ...textProps }) {
  const isShortWord = name.length <= MAX_SINGLE_LINE_LENGTH && !/\s/.test(name);
  return (
    <Text numberOfLines={isShortWord ? 1 : 2} adjustsFontSizeToFit {...textProps}>
      {name}
    </Text>
  );
}
