import { memo } from 'react';
import { View } from 'react-native';

import { MAX_CELL_FONT_SCALE } from './ResultCell';
import { Icon, ListRow, Tag, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount, formatRecord } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';

function describeResolution({ resolution, candidates, name }, playerName) {
  if (resolution === null) {
    return {
      detail:
        candidates.length > 0
          ? formatCount(candidates.length, 'possible match', 'possible matches')
          : 'No match',
      marker: <Tag tone="warning" icon="help-circle-outline" label="Choose" />,
    };
  }
  if (resolution === 'guest' || resolution === 'skipped') {
    return { marker: <Tag label={resolution === 'guest' ? 'New guest' : 'Left out'} /> };
  }
  return {
    detail: playerName && playerName !== name ? `Matched to ${playerName}` : 'Matched',
    marker: <Icon name="check-circle" tone="success" />,
  };
}

export const ImportRow = memo(function ImportRowContent({ row, playerName, onPress }) {
  const styles = useStyles(createStyles);
  const { detail, marker } = describeResolution(row, playerName);
  return (
    <ListRow
      leading={
        <View style={styles.placement}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
            {row.placement}
          </Text>
        </View>
      }
      title={row.name}
      subtitle={joinDetails(formatRecord(row), detail)}
      trailing={marker}
      onPress={() => onPress(row)}
      style={styles.row}
    />
  );
});

const createStyles = theme => ({
  row: {
    marginHorizontal: theme.size.screenPadding,
    borderBottomWidth: 1,
    borderBottomColor: theme.color.stroke.default,
  },
  placement: {
    width: theme.size.touchTarget,
    height: theme.size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.input,
    backgroundColor: theme.color.bg.control,
  },
});
