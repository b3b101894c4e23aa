import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AvatarButton } from './AvatarButton';
import { FittedName } from './FittedName';
import { Card, IconButton, ProgressBar, Skeleton, StatRow, Text } from '../../../components';
import { useScaledWidth, useStyles } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatNumber, formatOrdinal } from '../../../utils/numbers';
import { useCurrentUser } from '../../accounts/queries';

const MIN_WIDTH_FOR_LARGE_NAME = 360;
const MAX_IDENTITY_FONT_SCALE = 1.4;

/** `progress` is undefined while it loads. */
export function ProfileCard({ progress }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const user = useCurrentUser();
  const nameVariant =
    useScaledWidth() >= MIN_WIDTH_FOR_LARGE_NAME ? 'headingMedium' : 'headingSmall';
  const joinMonth = formatDate(user.createdAt, 'monthYear');
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <AvatarButton user={user} />
        <View style={styles.names}>
          <FittedName
            variant={nameVariant}
            name={user.displayName}
            maxFontSizeMultiplier={MAX_IDENTITY_FONT_SCALE}
          />
          <Text
            variant="bodySmall"
            tone="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_IDENTITY_FONT_SCALE}
          >
            {progress?.homeStore ? `Plays at ${progress.homeStore.name}` : `Joined ${joinMonth}`}
          </Text>
        </View>
        <IconButton
          variant="filled"
          icon="pencil-outline"
          label="Edit display name"
          onPress={() => navigation.navigate('EditDisplayName')}
        />
      </View>
      {progress ? <LevelProgress {...progress} /> : <LevelSkeleton />}
    </Card>
  );
}

function LevelProgress({ xp, level, levelStartXp, nextLevelXp, eventCount, bestPlacement }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.level}>
        <View style={styles.levelLabels}>
          <Text variant="headingLarge" tone="brand">{`Level ${level}`}</Text>
          <Text variant="bodySmall" tone="muted">
            <Text variant="label">{`${formatNumber(nextLevelXp - xp)} XP`}</Text>
            {` to level ${level + 1}`}
          </Text>
        </View>
        <ProgressBar
          animateOnMount
          height={10}
          label={`Progress to level ${level + 1}`}
          value={(xp - levelStartXp) / (nextLevelXp - levelStartXp)}
        />
      </View>
      <StatRow
        stats={[
          { label: 'Total XP', value: formatNumber(xp) },
          { label: 'Events', value: formatNumber(eventCount) },
          { label: 'Best finish', value: bestPlacement ? formatOrdinal(bestPlacement) : '–' },
        ]}
      />
    </>
  );
}

function LevelSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.level}>
        <Skeleton width="35%" height={34} />
        <Skeleton height={10} />
      </View>
      <View style={styles.levelLabels}>
        {Array.from({ length: 3 }, (_, index) => (
          <Skeleton key={index} width="30%" height={44} />
        ))}
      </View>
    </>
  );
}

const createStyles = theme => ({
  card: {
    gap: theme.spacing[4],
    paddingBottom: theme.spacing[3],
    borderRadius: theme.radius.cardLarge,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[2] },
  names: { flex: 1, marginLeft: theme.spacing[2] },
  level: { gap: theme.spacing[2] },
  levelLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: theme.spacing[2],
  },
});
