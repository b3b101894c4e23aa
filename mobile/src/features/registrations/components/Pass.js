import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { IconLabel, QrCode, Skeleton, Text } from '../../../components';
import { ThemeProvider, themes, useStyles, useTheme } from '../../../theme';
import { useCurrentUser } from '../../accounts/queries';
import { useFullBrightness } from '../useFullBrightness';

const CARD_WIDTH = 342;
const CODE_SIZE = 296;
const NOTCH_SIZE = 24;
// Below this window height the cover would push the code out of view.
const MIN_HEIGHT_FOR_COVER = 720;

/** A white ticket with a QR code and the player's name, shown at full brightness. */
export function Pass({ cover, title, details, codeValue, codeLabel, tags, instruction }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { displayName } = useCurrentUser();
  const { width, height, fontScale } = useWindowDimensions();
  const codeSize = Math.min(CODE_SIZE, width - 2 * spacing[8], Math.round(height * 0.42));
  useFullBrightness();

  return (
    <View style={styles.pass}>
      <ThemeProvider appearance="light">
        <View style={styles.card}>
          {height / fontScale >= MIN_HEIGHT_FOR_COVER && <View style={styles.cover}>{cover}</View>}
          <View style={styles.summary}>
            <Text variant="headingMedium" align="center" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="bodySmall" tone="muted" align="center" numberOfLines={2}>
              {details}
            </Text>
          </View>
          <View aria-hidden style={styles.perforation}>
            <View style={[styles.notch, styles.leftNotch]} />
            <View style={styles.dashes}>
              <Svg width="100%" height={2}>
                <Line
                  x2="100%"
                  y1={1}
                  y2={1}
                  stroke={themes.light.color.stroke.strong}
                  strokeWidth={1.5}
                  strokeDasharray="6 6"
                />
              </Svg>
            </View>
            <View style={[styles.notch, styles.rightNotch]} />
          </View>
          <QrCode value={codeValue} size={codeSize} label={codeLabel} />
          <Text variant="headingLarge" align="center" style={styles.name}>
            {displayName}
          </Text>
          <View style={styles.row}>{tags}</View>
        </View>
      </ThemeProvider>
      <Text variant="bodyStrong" align="center" aria-live="polite">
        {instruction}
      </Text>
      <View style={[styles.row, styles.features]}>
        <IconLabel icon="brightness-7" label="Full brightness" />
        <IconLabel icon="cloud-check-outline" label="Works offline" />
      </View>
    </View>
  );
}

export function PassSkeleton() {
  const styles = useStyles(createStyles);
  const { radius } = useTheme();
  return (
    <View style={[styles.pass, styles.skeleton]}>
      <Skeleton height={580} radius={radius.sheet} />
    </View>
  );
}

const createStyles = theme => {
  const borderWidth = theme.isDark ? 0 : 1;
  const borderColor = theme.color.stroke.strong;
  return {
    pass: { width: '100%', maxWidth: CARD_WIDTH, alignSelf: 'center' },
    skeleton: { width: '88%', marginTop: theme.spacing[2] },
    card: {
      alignItems: 'center',
      marginBottom: theme.spacing[5],
      paddingBottom: theme.spacing[6],
      borderRadius: theme.radius.sheet,
      borderWidth,
      borderColor,
      backgroundColor: theme.color.fixed.white,
    },
    cover: {
      alignSelf: 'stretch',
      height: 104,
      margin: -borderWidth,
      overflow: 'hidden',
      borderTopLeftRadius: theme.radius.sheet,
      borderTopRightRadius: theme.radius.sheet,
    },
    summary: {
      alignSelf: 'stretch',
      gap: theme.spacing[0.5],
      padding: theme.spacing[4],
      paddingBottom: theme.spacing[2],
    },
    perforation: {
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: theme.spacing[3],
      marginHorizontal: -borderWidth,
      overflow: 'hidden',
    },
    notch: {
      width: NOTCH_SIZE,
      height: NOTCH_SIZE,
      borderRadius: theme.radius.pill,
      borderWidth,
      borderColor,
      backgroundColor: theme.color.bg.screen,
    },
    leftNotch: { marginLeft: -NOTCH_SIZE / 2 },
    rightNotch: { marginRight: -NOTCH_SIZE / 2 },
    dashes: { flex: 1 },
    name: { alignSelf: 'stretch', paddingHorizontal: theme.spacing[4] },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: theme.spacing[2],
      marginTop: theme.spacing[2],
    },
    features: { columnGap: theme.spacing[5] },
  };
};
