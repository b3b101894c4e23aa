import { Path } from 'react-native-svg';

import { Glyph } from '../Glyph';
import { glyphPaths } from '../glyphPaths';

const COLUMN_WIDTH = 70;
const ROW_HEIGHT = 60.6;

/** Joins hexagons into one path. A tile is `[column, row]`; odd rows have half columns. */
function joinTiles(...tiles) {
  return tiles
    .map(
      ([column, row]) =>
        `M${column * COLUMN_WIDTH} ${row * ROW_HEIGHT - 34}l29.4 17v34l-29.4 17l-29.4 -17v-34z`,
    )
    .join('');
}

const GRID_TILES = [-3, -2, -1, 0, 1, 2].flatMap(row =>
  [-4, -3, -2, -1, 0, 1, 2, 3].map(column => [column + Math.abs(row % 2) / 2, row]),
);
const LAYERS = [
  { shade: 700, opacity: 0.36, d: joinTiles(...GRID_TILES) },
  { shade: 700, d: joinTiles([-1.5, -1], [1.5, -1], [-2.5, 1], [-1.5, 1], [1.5, 1]) },
  { shade: 500, d: joinTiles([-0.5, -1], [-2, 0], [1, 0], [-0.5, 1]) },
  { shade: 300, d: joinTiles([0.5, -1], [-1, 0], [2, 0], [0.5, 1]) },
  { shade: 100, d: joinTiles([0, 0]) },
];

export function HexTiles({ scale }) {
  return (
    <>
      {LAYERS.map(({ shade, opacity, d }, index) => (
        <Path
          key={index}
          d={d}
          opacity={opacity}
          fill={scale[shade]}
          stroke={scale[shade]}
          strokeWidth={6}
          strokeLinejoin="round"
        />
      ))}
      <Path d={glyphPaths.meeple} fill={scale[700]} />
      <Glyph d={glyphPaths.tree} x={35} y={-61} size={30} fill={scale[700]} />
      <Glyph d={glyphPaths.mountain} x={-70} y={-2} size={34} fill={scale[700]} />
      <Glyph d={glyphPaths.waves} x={70} size={28} fill={scale[100]} />
      <Glyph d={glyphPaths.house} x={140} size={28} fill={scale[700]} />
      <Glyph d={glyphPaths.barley} x={-35} y={60} size={30} fill={scale[100]} />
    </>
  );
}
