import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card, IconLabel, QrCode, Skeleton, Text, useLiveRegion } from '../../../components';
import { ThemeProvider, themes, useStyles, useTheme } from '../../../theme';
import { useCurrentUser } from '../../accounts/queries';
import { useFullBrightness } from '../useFullBrightness';

const CARD_WIDTH = 342;
const CODE_SIZE = 296;
const COVER_HEIGHT = 104;
const NOTCH_SIZE = 24;
// A lower window has room for the code and the name, but not for the cover and the footnotes.
const MIN_HEIGHT_FOR_EXTRAS = 720;

function usePassLayout() {
  const { spacing } = useTheme();
  const { width, height, fontScale } = useWindowDimensions();
  return {
    codeSize: Math.min(CODE_SIZE, width - 2 * spacing[8], Math.round(height * 0.42)),
    hasExtras: height / fontScale >= MIN_HEIGHT_FOR_EXTRAS,
  };
}

/** A white ticket with a QR code and the player's name, shown at full brightness. */
export function Pass({ cover, title, details, codeValue, codeLabel, tags, instruction }) {
  const styles = useStyles(createStyles);
  const { displayName } = useCurrentUser();
  const { codeSize, hasExtras } = usePassLayout();
  const liveRegionProps = useLiveRegion(instruction);
  useFullBrightness();

  return (
    <View style={styles.pass}>
      <ThemeProvider appearance="light">
        <View style={styles.card}>
          {hasExtras && <View style={styles.cover}>{cover}</View>}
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
      <Text variant="bodyStrong" align="center" {...liveRegionProps}>
        {instruction}
      </Text>
      {hasExtras && (
        <View style={[styles.row, styles.features]}>
          <IconLabel icon="brightness-7" label="Full brightness" />
          <IconLabel icon="cloud-check-outline" label="Works offline" />
        </View>
      )}
    </View>
  );
}

export function PassSkeleton() {
  const styles = useStyles(createStyles);
  const { codeSize, hasExtras } = usePassLayout();
  const symbolSize = Math.round(codeSize * 0.8);
  return (
    <Card padded={false} style={[styles.pass, styles.skeleton]}>
      <Skeleton height={hasExtras ? COVER_HEIGHT : 0} radius={0} />
      <Skeleton width="60%" height={22} />
      <Skeleton width="70%" />
      <Skeleton width={symbolSize} height={symbolSize} style={styles.codeSkeleton} />
      <Skeleton width="45%" height={28} />
      <Skeleton width="60%" height={24} />
    </Card>
  );
}

const createStyles = theme => {
  const borderWidth = theme.isDark ? 0 : 1;
  const borderColor = theme.color.stroke.strong;
  return {
    pass: { width: '100%', maxWidth: CARD_WIDTH, alignSelf: 'center' },
    skeleton: {
      width: '90%',
      alignItems: 'center',
      gap: theme.spacing[4],
      marginTop: theme.spacing[2],
      paddingBottom: theme.spacing[6],
      borderRadius: theme.radius.sheet,
    },
    codeSkeleton: { marginVertical: theme.spacing[6] },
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
      height: COVER_HEIGHT,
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
