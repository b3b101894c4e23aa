import { Fragment } from 'react';
import { Circle, Path } from 'react-native-svg';

import { Glyph } from '../Glyph';
import { glyphPaths } from '../glyphPaths';

const { shield, sword, crossedSwords } = glyphPaths;
const GRID_PATH = Array.from({ length: 17 }, (_, index) => {
  const offset = (index - 8) * 30;
  return `M${offset} -200V200M-240 ${offset}H240`;
}).join('');
const BASES = [
  { x: -64, y: 58, radius: 19, shade: 300, glyph: shield },
  { x: -104, y: 24, radius: 19, shade: 300, glyph: shield },
  { x: -110, y: 72, radius: 19, shade: 300, glyph: shield },
  { x: -66, y: -52, radius: 16, shade: 500, glyph: shield },
  { x: -150, y: -40, radius: 15, shade: 700, glyph: shield },
  { x: -210, y: -30, radius: 19, shade: 700, glyph: shield },
  { x: 66, y: 52, radius: 16, shade: 500, glyph: sword },
  { x: 104, y: -30, radius: 22, shade: 300, glyph: sword },
  { x: 146, y: -4, radius: 15, shade: 500, glyph: sword },
  { x: 70, y: -62, radius: 15, shade: 500, glyph: sword },
  { x: 120, y: 76, radius: 15, shade: 700, glyph: sword },
];

export function BaseGrid({ scale }) {
  return (
    <>
      <Path d={GRID_PATH} stroke={scale[700]} strokeOpacity={0.55} />
      <Path d="M0 0L150 -86A173 173 0 0 1 171 26z" fill={scale[500]} fillOpacity={0.22} />
      <Circle
        r={62}
        fill="none"
        stroke={scale[300]}
        strokeWidth={2.5}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Circle r={173} fill="none" stroke={scale[500]} strokeWidth={1.5} strokeOpacity={0.6} />
      {BASES.map(({ x, y, radius, shade, glyph }) => (
        <Fragment key={x}>
          <Circle cx={x} cy={y + 4} r={radius} fill={scale[700]} />
          <Circle cx={x} cy={y} r={radius} fill={scale[shade]} />
          <Glyph d={glyph} x={x} y={y} size={radius * 1.05} fill={scale[900]} />
        </Fragment>
      ))}
      <Circle cy={6} r={41} fill={scale[500]} />
      <Circle r={41} fill={scale[100]} />
      <Circle r={34} fill="none" stroke={scale[300]} strokeWidth={1.5} />
      <Glyph d={crossedSwords} size={42} fill={scale[700]} />
    </>
  );
}
