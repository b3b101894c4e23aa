import { View } from 'react-native';

import { Avatar, Tag, Text } from '../../../components';
import { useHasRowArtwork, useScaledWidth, useStyles } from '../../../theme';
import { ReportablePlayer } from '../../reports/components/ReportablePlayer';

const COLUMN_WIDTHS = { rank: 28, detail: 44, score: 44 };
const MIN_WIDTH_FOR_DETAIL_COLUMN = 360;
const MAX_NUMBER_FONT_SCALE = 1.4;

/** On a narrow screen or with large text, the detail moves below the name. */
function useHasDetailColumn() {
  return useScaledWidth() >= MIN_WIDTH_FOR_DETAIL_COLUMN;
}

export function PlayerRowHeader({ detail, score }) {
  const styles = useStyles(createStyles);
  const hasDetailColumn = useHasDetailColumn();
  const labelProps = { variant: 'caption', tone: 'muted' };
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text {...labelProps} style={styles.rank}>
        #
      </Text>
      <Text {...labelProps} style={styles.player}>
        Player
      </Text>
      {hasDetailColumn && (
        <Text {...labelProps} style={styles.detail}>
          {detail}
        </Text>
      )}
      <Text {...labelProps} style={styles.score}>
        {score}
      </Text>
    </View>
  );
}

/** A row of the standings or a leaderboard. `label` is its accessible name. */
export function PlayerRow({ player, rank, detail, score, label, isCurrentUser }) {
  const styles = useStyles(createStyles);
  const hasDetailColumn = useHasDetailColumn();
  const hasArtwork = useHasRowArtwork();
  const detailText = detail ? (
    <Text variant="bodySmall" tone="muted" style={hasDetailColumn && styles.detail}>
      {detail}
    </Text>
  ) : null;
  const ownTag = isCurrentUser && <Tag variant="solid" tone="brand" label="You" />;
  const scoreTone = player.isGuest ? 'muted' : 'default';
  return (
    <ReportablePlayer
      player={player}
      label={label}
      isCurrentUser={isCurrentUser}
      style={[styles.row, isCurrentUser && styles.ownRow]}
    >
      <Text
        variant="bodyStrong"
        tone={isCurrentUser ? 'brand' : 'muted'}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.rank}
      >
        {rank}
      </Text>
      {hasArtwork && (
        <Avatar
          name={player.displayName}
          avatarUrl={player.avatarUrl}
          size={36}
          highlighted={isCurrentUser}
          deleted={player.isDeleted}
        />
      )}
      <View style={[styles.player, styles.names]}>
        <View style={styles.line}>
          <Text
            variant={player.isDeleted ? 'body' : 'bodyStrong'}
            tone={player.isDeleted ? 'muted' : 'default'}
            numberOfLines={hasDetailColumn ? 1 : 2}
            style={styles.name}
          >
            {player.displayName}
          </Text>
          {hasDetailColumn && ownTag}
        </View>
        {!hasDetailColumn && (
          <View style={[styles.line, styles.detailLine]}>
            {detailText}
            {ownTag}
          </View>
        )}
      </View>
      {hasDetailColumn && detailText}
      <Text
        variant="label"
        tone={isCurrentUser ? 'brand' : scoreTone}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.score}
      >
        {score}
      </Text>
    </ReportablePlayer>
  );
}

/** Keeps the signed-in player's row in view below a list. */
export function PinnedRow({ children }) {
  const styles = useStyles(createStyles);
  return <View style={styles.pinned}>{children}</View>;
}

const createStyles = theme => ({
  row: {
    minHeight: theme.size.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[2],
    paddingLeft: theme.spacing[2],
    paddingRight: theme.spacing[3],
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.color.fixed.transparent,
  },
  header: { minHeight: theme.size.tag, marginTop: theme.spacing[4] },
  ownRow: { borderColor: theme.color.brand.fill, backgroundColor: theme.color.brand.subtle },
  pinned: {
    paddingHorizontal: theme.size.screenPadding,
    paddingVertical: theme.spacing[2],
    borderTopWidth: 1,
    borderTopColor: theme.color.stroke.default,
  },
  rank: { minWidth: COLUMN_WIDTHS.rank, textAlign: 'center' },
  player: { flex: 1 },
  names: { paddingVertical: theme.spacing[1], marginLeft: theme.spacing[1] },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: theme.spacing[1.5] },
  detailLine: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
  detail: { minWidth: COLUMN_WIDTHS.detail, textAlign: 'right' },
  score: { minWidth: COLUMN_WIDTHS.score, textAlign: 'right' },
});
