import { Circle, G, Path, Rect } from 'react-native-svg';

function createSparklePath([x, y, radius]) {
  const halfWidth = radius * 0.85;
  const inset = radius * 0.16;
  return (
    `M${x} ${y - radius}Q${x + inset} ${y - inset} ${x + halfWidth} ${y}` +
    `Q${x + inset} ${y + inset} ${x} ${y + radius}` +
    `Q${x - inset} ${y + inset} ${x - halfWidth} ${y}` +
    `Q${x - inset} ${y - inset} ${x} ${y - radius}z`
  );
}

const joinSparkles = (...sparkles) => sparkles.map(createSparklePath).join('');

const BACK_SPARKLE = joinSparkles([0, -2, 16]);
const FRONT_SPARKLES = joinSparkles([0, -2, 27], [-22, -41, 6], [22, 37, 6]);
const BACKGROUND_SPARKLES = joinSparkles(
  [-112, -58, 7],
  [128, -44, 9],
  [-168, -2, 5],
  [176, 14, 5],
);
const CARDS = [
  { angle: -45, shade: 700, accentShade: 500 },
  { angle: 45, shade: 700, accentShade: 500 },
  { angle: -30, shade: 500, accentShade: 300 },
  { angle: 30, shade: 500, accentShade: 300 },
  { angle: -15, shade: 300, accentShade: 100 },
  { angle: 15, shade: 300, accentShade: 100 },
  { angle: 0, shade: 100, accentShade: 500 },
];

export function CardFan({ scale }) {
  return (
    <>
      {[250, 195, 140].map(radius => (
        <Circle key={radius} cy={50} r={radius} fill={scale[700]} fillOpacity={0.26} />
      ))}
      {CARDS.map(({ angle, shade, accentShade }) => (
        <G key={angle} transform={`rotate(${angle} 0 150)`}>
          <Rect
            x={-42}
            y={-62}
            width={84}
            height={120}
            rx={11}
            fill={scale[shade]}
            stroke={scale[900]}
            strokeWidth={3}
          />
          <Rect
            x={-33}
            y={-53}
            width={66}
            height={102}
            rx={5}
            fill="none"
            stroke={scale[accentShade]}
            strokeWidth={1.5}
            strokeOpacity={0.6}
          />
          <Path d={angle === 0 ? FRONT_SPARKLES : BACK_SPARKLE} fill={scale[accentShade]} />
        </G>
      ))}
      <Path d={BACKGROUND_SPARKLES} fill={scale[300]} />
    </>
  );
}
