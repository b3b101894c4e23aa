import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Glyph } from './Glyph';
import { glyphPaths } from './glyphPaths';
import { useTheme } from '../../theme';

/** Returns a polygon around the origin whose vertices are at the distances `radii`. */
function createPolygonPath(radii) {
  const points = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}z`;
}

const CIRCLE = 'M-36 0a36 36 0 1 0 72 0a36 36 0 1 0-72 0z';
const SHIELD = 'M0-37l32 10V0C32 18 18 31 0 38C-18 31-32 18-32 0v-27z';
const PENTAGON = createPolygonPath(Array(5).fill(39));
const HEXAGON = createPolygonPath(Array(6).fill(39));
const ROSETTE = createPolygonPath(Array(12).fill([38, 33]).flat());
const DIGIT_PATHS = {
  2: 'M-8.2-7.5a8.5 8.5 0 1 1 14.7 7.2L-7.5 14.5H9',
  5: 'M8-14H-5.5L-7-1.5C-5-2.8-2.5-3.4 0-3.4a9.2 9.2 0 1 1-8 13.8',
};

function Digit({ value, color, transform }) {
  return (
    <Path
      d={DIGIT_PATHS[value]}
      transform={transform}
      fill="none"
      stroke={color}
      strokeWidth={6}
      strokeLinecap="round"
    />
  );
}

// `category` names the colour scale; without one the badge is gold.
const DESIGNS = {
  'first-tournament': {
    category: 'board',
    face: CIRCLE,
    renderEmblem: color => <Glyph d={glyphPaths.flag} x={2} size={40} fill={color} />,
  },
  'five-events': {
    category: 'miniatures',
    face: PENTAGON,
    renderEmblem: color => <Digit value={5} color={color} />,
  },
  'three-games': {
    category: 'tcg',
    face: HEXAGON,
    renderEmblem: color => (
      <G fill={color}>
        <Path d="M0-19L7.8-5.5H-7.8z" stroke={color} strokeWidth={4} />
        <Circle cx={-11} cy={9} r={8.5} />
        <Rect x={3} y={1} width={16} height={16} rx={3.5} />
      </G>
    ),
  },
  'first-place': {
    face: SHIELD,
    renderEmblem: color => <Glyph d={glyphPaths.crown} y={-2} size={42} fill={color} />,
  },
  'twenty-five-events': {
    category: 'other',
    face: CIRCLE,
    rim: ROSETTE,
    faceScale: 0.74,
    renderEmblem: color => (
      <>
        <Digit value={2} color={color} transform="translate(-10.5 0) scale(0.8)" />
        <Digit value={5} color={color} transform="translate(10 0) scale(0.8)" />
      </>
    ),
  },
};

// An installed app can be older than the server's list of badges.
function getDesign(badgeId) {
  return DESIGNS[badgeId] ?? DESIGNS['first-tournament'];
}

export function getBadgeScale(theme, badgeId) {
  return theme.category[getDesign(badgeId).category]?.scale ?? theme.medal.gold;
}

/** The decorative medal of a badge, grey while `locked`. */
export function BadgeArt({ badgeId, size = 62, locked = false, style }) {
  const theme = useTheme();
  const clipId = useId();
  const { face, rim = face, faceScale = 0.83, renderEmblem } = getDesign(badgeId);
  const scale = locked ? theme.medal.locked : getBadgeScale(theme, badgeId);
  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size * 1.04} viewBox="-48 -44 96 100">
        <Defs>
          <ClipPath id={clipId}>
            <Path d={face} />
          </ClipPath>
        </Defs>
        <Path d="M-19 18l19 7-10 30-7-9-12 2z" fill={scale[500]} />
        <Path d="M19 18l-19 7 10 30 7-9 12 2z" fill={scale[700]} />
        <G strokeWidth={8} strokeLinejoin="round">
          <Path d={rim} fill={scale[500]} stroke={scale[500]} />
          <Path
            d={face}
            fill={scale[100]}
            stroke={scale[100]}
            transform={`scale(${faceScale + 0.085})`}
          />
          <G transform={`scale(${faceScale})`}>
            <Path d={face} fill={scale[300]} stroke={scale[300]} />
            <Path
              d="M56-52V60H-56z"
              fill={scale[500]}
              fillOpacity={0.28}
              clipPath={`url(#${clipId})`}
            />
          </G>
          {renderEmblem(scale[900])}
        </G>
      </Svg>
    </View>
  );
}
