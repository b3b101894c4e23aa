import { View } from 'react-native';

import { FittedName } from './FittedName';
import { Avatar, Icon, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatRecord } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { ReportablePlayer } from '../../reports/components/ReportablePlayer';
import { describeStanding, formatXpGain } from '../standingText';

/** From left to right. */
export const PODIUM_STEPS = [
  { placement: 2, height: 80, avatarSize: 56 },
  { placement: 1, height: 104, avatarSize: 68 },
  { placement: 3, height: 64, avatarSize: 56 },
];

function getStepColors({ color, medal, isDark }, placement) {
  if (placement === 1) {
    return { ring: color.brand.fill, fill: color.brand.fill, text: color.brand.onFill };
  }
  const ring = placement === 2 ? medal.silver : medal.bronze;
  return { ring, fill: color.bg.control, text: isDark ? ring : color.fg.default };
}

export function Podium({ standings, currentUserId }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.podium}>
      {PODIUM_STEPS.map(step => {
        const standing = standings[step.placement - 1];
        return (
          standing && (
            <PodiumStep
              key={step.placement}
              {...step}
              standing={standing}
              isCurrentUser={standing.userId === currentUserId}
            />
          )
        );
      })}
    </View>
  );
}

function PodiumStep({ standing, placement, height, avatarSize, isCurrentUser }) {
  const styles = useStyles(createStyles);
  const colors = getStepColors(useTheme(), placement);
  const details = joinDetails(isCurrentUser && 'You', formatRecord(standing));
  return (
    <ReportablePlayer
      player={standing}
      label={describeStanding(standing)}
      isCurrentUser={isCurrentUser}
      style={styles.column}
    >
      {placement === 1 && <Icon name="crown" size={26} color={colors.ring} />}
      <Avatar
        name={standing.displayName}
        avatarUrl={standing.avatarUrl}
        size={avatarSize}
        highlighted={isCurrentUser}
        deleted={standing.isDeleted}
        style={[styles.avatar, { borderColor: colors.ring }]}
      />
      <FittedName
        name={standing.displayName}
        variant="bodyStrong"
        tone={standing.isDeleted ? 'muted' : 'default'}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      />
      {details ? (
        <Text variant="caption" tone="muted" align="center">
          {details}
        </Text>
      ) : null}
      <View style={[styles.step, { minHeight: height, backgroundColor: colors.fill }]}>
        <Text variant={placement === 1 ? 'display' : 'headingMedium'} color={colors.text}>
          {placement}
        </Text>
        <Text variant="captionStrong" color={colors.text} maxFontSizeMultiplier={1.3}>
          {standing.isGuest ? 'Guest' : formatXpGain(standing.xpAwarded)}
        </Text>
      </View>
    </ReportablePlayer>
  );
}

const createStyles = theme => ({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: theme.spacing[1],
    paddingTop: theme.spacing[5],
  },
  column: { flex: 1, maxWidth: '40%', alignItems: 'center' },
  avatar: { marginBottom: theme.spacing[1], borderWidth: 2 },
  name: { alignSelf: 'stretch' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: theme.spacing[2],
    borderRadius: theme.spacing[1],
    borderTopLeftRadius: theme.radius.input,
    borderTopRightRadius: theme.radius.input,
  },
});
