import { Path } from 'react-native-svg';

const GLYPH_SIZE = 24;

/** Draws the 24×24 path `d` at `size`, centred on (`x`, `y`). */
export function Glyph({ d, x = 0, y = 0, size, fill }) {
  const transform = `translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_SIZE})`;
  return <Path d={d} fill={fill} transform={transform} />;
}
