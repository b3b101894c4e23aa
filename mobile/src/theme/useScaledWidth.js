import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_ARTWORK = 240;

/** Returns the window width divided by the font scale: the width that a layout of text has. */
export function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** With very large text a row omits its decorative artwork, so that words do not break apart. */
export function useHasRowArtwork() {
  return useScaledWidth() >= MIN_WIDTH_FOR_ARTWORK;
}
