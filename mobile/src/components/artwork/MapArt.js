import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const STREET_PATH = Array.from(
  { length: 17 },
  (_, index) => `M${index * 24} 0l-16 120M0 ${index * 18 - 20}l360 22`,
).join('');

/** A decorative street drawing in the map's colours, with `children` centred on it. */
export function MapArt({ style, children }) {
  const { map } = useTheme().color;
  return (
    <View style={[styles.frame, { backgroundColor: map.land }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 360 120"
          preserveAspectRatio="xMidYMid slice"
          fill="none"
        >
          <Path d={STREET_PATH} stroke={map.street} strokeWidth={2} />
          <Path d="M0 8h30l14 38l-18 48H0zM286 14l44 4l-4 30l-44-4z" fill={map.park} />
          <Path
            d="M0 124C90 92 170 126 250 104S330 92 360 98"
            stroke={map.water}
            strokeWidth={20}
          />
          <Path
            d="M0 106C90 74 170 108 250 86S330 74 360 80M150 0l-14 120M248 0l12 120M0 22l360 -14"
            stroke={map.road}
            strokeWidth={4}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
