import { memo, useRef } from 'react';
import { View } from 'react-native';

import { MAX_CELL_FONT_SCALE, PLACEMENT_CELL_WIDTH, ResultCell } from './ResultCell';
import { Button, Text, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useStyles } from '../../../theme';
import { formatOrdinal } from '../../../utils/numbers';

const RECORD_COLUMNS = [
  { field: 'wins', heading: 'Won', label: 'Wins' },
  { field: 'losses', heading: 'Lost', label: 'Losses' },
  { field: 'draws', heading: 'Drew', label: 'Draws' },
];

/** Every input has its own label, so screen readers skip these headings. */
export function ResultHeadings({ layout }) {
  const styles = useStyles(createStyles);
  const textProps = {
    variant: 'caption',
    tone: 'muted',
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
  };
  return (
    <View aria-hidden style={[styles.row, styles.columns]}>
      <Text {...textProps} align="center" style={styles.placementHeading}>
        Place
      </Text>
      {layout !== 'stacked' && (
        <Text {...textProps} style={styles.playerColumn}>
          Player
        </Text>
      )}
      <View style={styles.record}>
        {RECORD_COLUMNS.map(({ heading }) => (
          <Text key={heading} {...textProps} align="center" style={styles.recordHeading}>
            {heading}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The `compact` layout has a smaller name, and `stacked` puts the record below the name. */
export const ResultRow = memo(function ResultRowContent({
  player,
  entry,
  detail,
  error,
  layout,
  canKeepPlacement,
  onChangeField,
  onKeepPlacement,
  onTogglePlayer,
}) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const recordInputsRef = useRef([]);
  const { id, displayName } = player;
  const isStacked = layout === 'stacked';

  function handlePress() {
    haptics.triggerFeedback('selection');
    onTogglePlayer(id);
  }

  return (
    <View style={[styles.row, Boolean(error) && styles.invalidRow]}>
      <View style={styles.columns}>
        {/* Keyed by player, so that a recycled row does not pass the focus to another player. */}
        <ResultCell
          key={id}
          isPlacement
          label={`Placement of ${displayName}`}
          hasError={Boolean(error)}
          value={entry.placement}
          onChangeText={text => onChangeField(id, 'placement', text)}
        />
        <View style={isStacked ? styles.stackedContent : styles.content}>
          <Touchable
            accessibilityHint={
              entry.placement ? 'Clears the placement' : 'Gives the next placement'
            }
            onPress={handlePress}
            style={[styles.player, !isStacked && styles.playerColumn]}
          >
            <Text variant={layout === 'compact' ? 'label' : 'bodyStrong'} numberOfLines={2}>
              {displayName}
            </Text>
            {detail && (
              <Text variant="caption" tone="muted">
                {detail}
              </Text>
            )}
            {error && (
              <Text variant="caption" tone="danger">
                {error}
              </Text>
            )}
          </Touchable>
          <View key={id} style={styles.record}>
            {RECORD_COLUMNS.map(({ field, label }, index) => (
              <ResultCell
                key={field}
                ref={input => {
                  recordInputsRef.current[index] = input;
                }}
                onNext={
                  index < RECORD_COLUMNS.length - 1
                    ? () => recordInputsRef.current[index + 1].focus()
                    : undefined
                }
                label={`${label} of ${displayName}`}
                value={entry[field]}
                onChangeText={text => onChangeField(id, field, text)}
              />
            ))}
          </View>
        </View>
      </View>
      {canKeepPlacement && (
        <Button
          compact
          variant="secondary"
          icon="swap-vertical"
          label={`Keep ${formatOrdinal(Number(entry.placement))}, move the others`}
          accessibilityHint={`${displayName} keeps this placement`}
          onPress={() => onKeepPlacement(id)}
        />
      )}
    </View>
  );
});

const createStyles = theme => ({
  row: {
    gap: theme.spacing[1.5],
    marginVertical: 1,
    marginHorizontal: theme.spacing[2],
    paddingVertical: theme.spacing[1.5],
    paddingHorizontal: theme.spacing[2],
    borderRadius: theme.radius.card,
  },
  columns: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  invalidRow: { backgroundColor: theme.color.danger.subtle },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.spacing[1] },
  stackedContent: { flex: 1 },
  player: { minHeight: theme.size.touchTarget, justifyContent: 'center' },
  record: { flexDirection: 'row', gap: theme.spacing[1] },
  placementHeading: { width: PLACEMENT_CELL_WIDTH },
  playerColumn: { flex: 1 },
  recordHeading: { width: theme.size.touchTarget },
});
