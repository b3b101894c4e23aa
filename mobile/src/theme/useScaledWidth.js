import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale: the width that a layout of text has. */
export function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
