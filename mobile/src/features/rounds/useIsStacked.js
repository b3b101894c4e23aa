import { useScaledWidth } from '../../theme';

const MIN_WIDTH_FOR_COLUMNS = 280;

/** Tests whether the text is too large for a player's name to share a line with other content. */
export function useIsStacked() {
  return useScaledWidth() < MIN_WIDTH_FOR_COLUMNS;
}
