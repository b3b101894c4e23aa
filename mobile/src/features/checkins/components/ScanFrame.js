import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useStyles, useTheme } from '../../../theme';

const FRAME_SIZE = 250;
const CORNERS_PATH = [
  'M3 48V31A28 28 0 0 1 31 3H48',
  'M202 3H219A28 28 0 0 1 247 31V48',
  'M247 202V219A28 28 0 0 1 219 247H202',
  'M48 247H31A28 28 0 0 1 3 219V202',
].join('');

/** The aiming corners, centred in the free space. They take the `tone` of the latest result. */
export function ScanFrame({ tone }) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${FRAME_SIZE} ${FRAME_SIZE}`}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={tone ? color[tone].text : color.fixed.white}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const createStyles = theme => ({
  area: { flex: 1, justifyContent: 'center', padding: theme.spacing[3] },
  frame: { flex: 1, maxHeight: FRAME_SIZE },
});
