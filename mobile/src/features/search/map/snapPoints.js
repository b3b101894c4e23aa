export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 };

const HALF_HEIGHT_RATIO = 0.43;
// Enough for the player's position, the location button and the attribution.
const MIN_MAP_HEIGHT = 80;

/** Returns the Nearest sheet's height at each `SHEET_INDEX`. `messageHeight` is `null` for rows. */
export function getSnapPoints({ screenHeight, topInset, headerHeight, messageHeight }) {
  const expandedHeight = screenHeight - topInset;
  const halfHeight = Math.round(messageHeight ?? screenHeight * HALF_HEIGHT_RATIO);
  return [headerHeight, Math.min(halfHeight, expandedHeight - MIN_MAP_HEIGHT), expandedHeight];
}
