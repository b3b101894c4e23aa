import { useWindowDimensions } from 'react-native';

const MIN_HEIGHT_FOR_FULL_SCALE = 700;
const SHORT_WINDOW_FONT_SCALE = 1.3;
const FULL_FONT_SCALE = 2;

/** Notices often do not scroll, so at full scale they would leave a short window no content area. */
export function useMaxNoticeFontScale() {
  const { height } = useWindowDimensions();
  return height < MIN_HEIGHT_FOR_FULL_SCALE ? SHORT_WINDOW_FONT_SCALE : FULL_FONT_SCALE;
}
