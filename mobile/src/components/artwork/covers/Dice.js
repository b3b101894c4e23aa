import { Circle, G, Path, Rect } from 'react-native-svg';

// Faces of a 100-unit die. A pip is a near-zero-length stroke with round caps.
const PIP_PATHS = {
  2: 'M-24 -24h.01M24 24h.01',
  3: 'M-24 -24h.01M0 0h.01M24 24h.01',
  4: 'M-24 -24h.01M24 -24h.01M-24 24h.01M24 24h.01',
  5: 'M-24 -24h.01M24 -24h.01M0 0h.01M-24 24h.01M24 24h.01',
};
const DICE = [
  { x: -168, y: -52, angle: -20, size: 48, pipCount: 2, shade: 700 },
  { x: 176, y: 62, angle: 14, size: 54, pipCount: 4, shade: 700 },
  { x: -150, y: 76, angle: 32, size: 44, pipCount: 3, shade: 700 },
  { x: 150, y: -46, angle: -28, size: 46, pipCount: 2, shade: 500 },
  { x: -94, y: 14, angle: 18, size: 58, pipCount: 4, shade: 500 },
  { x: 68, y: 30, angle: 20, size: 66, pipCount: 3, shade: 300 },
  { x: -8, y: -8, angle: -13, size: 84, pipCount: 5, shade: 100, pipShade: 700 },
];

export function Dice({ scale }) {
  return (
    <>
      <Circle r={200} fill={scale[700]} fillOpacity={0.26} />
      <Circle r={135} fill={scale[700]} fillOpacity={0.26} />
      {DICE.map(({ x, y, angle, size, pipCount, shade, pipShade = 900 }) => (
        <G key={x} transform={`translate(${x} ${y}) rotate(${angle}) scale(${size / 100})`}>
          <Rect
            x={-50}
            y={-50}
            width={100}
            height={100}
            rx={22}
            fill={scale[shade]}
            stroke={scale[900]}
            strokeWidth={4}
          />
          <Path
            d={PIP_PATHS[pipCount]}
            stroke={scale[pipShade]}
            strokeWidth={17}
            strokeLinecap="round"
          />
        </G>
      ))}
    </>
  );
}
