import { useState } from 'react';
import { View } from 'react-native';

import {
  BadgeArt,
  Button,
  Dialog,
  IconLabel,
  ProgressBar,
  SectionHeader,
  Skeleton,
  Text,
  Touchable,
} from '../../../components';
import { useScaledWidth, useStyles } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const MIN_WIDTH_FOR_ONE_ROW = 372;

function describeProgress({ progress, target }) {
  return target > 1 ? `Locked, ${progress} of ${target}` : 'Locked';
}

export function BadgeList({ badges }) {
  const styles = useStyles(createStyles);
  const [selectedBadge, setSelectedBadge] = useState(null);
  const earnedBadges = badges.filter(badge => badge.earnedAt);
  const lockedBadges = badges.filter(badge => !badge.earnedAt);
  return (
    <View style={styles.section}>
      <SectionHeader title="Badges" detail={`${earnedBadges.length} of ${badges.length}`} />
      <View style={styles.grid}>
        {[...earnedBadges, ...lockedBadges].map(badge => (
          <BadgeTile key={badge.id} badge={badge} onPress={() => setSelectedBadge(badge)} />
        ))}
      </View>
      {selectedBadge && (
        <BadgeDialog badge={selectedBadge} onClose={() => setSelectedBadge(null)} />
      )}
    </View>
  );
}

export function BadgeListSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <SectionHeader title="Badges" />
      <View style={styles.grid}>
        {Array.from({ length: 5 }, (_, index) => (
          <View key={index} style={[styles.tile, styles.section]}>
            <Skeleton width={52} height={52} radius={26} />
            <Skeleton width={48} height={12} />
            <Skeleton width={32} height={12} />
          </View>
        ))}
      </View>
    </View>
  );
}

function BadgeTile({ badge, onPress }) {
  const styles = useStyles(createStyles);
  const isLocked = !badge.earnedAt;
  const fitsOneRow = useScaledWidth() >= MIN_WIDTH_FOR_ONE_ROW;
  return (
    <Touchable
      aria-label={`${badge.name}, ${isLocked ? describeProgress(badge) : 'earned'}`}
      onPress={onPress}
      style={[styles.tile, !fitsOneRow && styles.wideTile]}
    >
      <BadgeArt badgeId={badge.id} locked={isLocked} style={styles.tileArt} />
      <Text
        variant="caption"
        tone={isLocked ? 'muted' : 'default'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {badge.name}
      </Text>
      {isLocked && (
        <IconLabel
          icon="lock"
          variant="caption"
          label={badge.target > 1 ? `${badge.progress}/${badge.target}` : 'Locked'}
          style={styles.lock}
        />
      )}
    </Touchable>
  );
}

function BadgeDialog({ badge, onClose }) {
  const styles = useStyles(createStyles);
  const { earnedAt } = badge;
  return (
    <Dialog
      visible
      title={badge.name}
      message={badge.description}
      artwork={
        <BadgeArt badgeId={badge.id} size={120} locked={!earnedAt} style={styles.dialogArt} />
      }
      onClose={onClose}
    >
      {!earnedAt && <ProgressBar value={badge.progress / badge.target} />}
      <Text variant="label" align="center">
        {earnedAt
          ? joinDetails(`Earned ${formatDate(earnedAt, 'dayMonthYear')}`, badge.eventTitle)
          : describeProgress(badge)}
      </Text>
      <Button variant="secondary" label="Close" onPress={onClose} style={styles.closeButton} />
    </Dialog>
  );
}

const createStyles = theme => ({
  section: { gap: theme.spacing[3] },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: theme.spacing[3],
  },
  tile: { width: '20%', alignItems: 'center' },
  wideTile: { width: '33%' },
  tileArt: { marginBottom: theme.spacing[1] },
  lock: { gap: theme.spacing[0.5] },
  dialogArt: { alignSelf: 'center' },
  closeButton: { marginTop: theme.spacing[3] },
});
