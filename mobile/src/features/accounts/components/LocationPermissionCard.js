import { View } from 'react-native';

import { Button, Card, Icon, MapArt, Tag, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

function IllustrationPin({ category, style }) {
  const styles = useStyles(createStyles);
  const { icon, fill, onFill } = useTheme().category[category];
  return (
    <View style={[styles.pin, { backgroundColor: fill }, style]}>
      <View style={[styles.pinTail, { backgroundColor: fill }]} />
      <Icon name={icon} size={20} color={onFill} />
    </View>
  );
}

export function LocationPermissionCard({ status, onChange }) {
  const styles = useStyles(createStyles);
  const descriptions = {
    granted: 'Events are sorted by distance.',
    blocked: 'Location is off. You can pick a city instead.',
  };

  return (
    <Card padded={false}>
      <MapArt style={styles.map}>
        <IllustrationPin category="tcg" style={styles.raisedPin} />
        <View style={styles.position}>
          <View style={styles.positionHalo} />
          <View style={styles.positionDot} />
        </View>
        <IllustrationPin category="board" />
      </MapArt>
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">See what’s near you</Text>
          <Text variant="bodySmall" tone="muted">
            {descriptions[status] ?? 'Allow location to sort by distance.'}
          </Text>
        </View>
        {status === 'granted' ? (
          <Tag tone="success" icon="check" label="Allowed" />
        ) : (
          <Button
            variant="secondary"
            compact
            label={status === 'blocked' ? 'Open settings' : 'Allow'}
            onPress={onChange}
          />
        )}
      </View>
    </Card>
  );
}

const createStyles = theme => ({
  map: { height: 100, flexDirection: 'row', gap: theme.spacing[10] },
  pin: {
    width: 40,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.input,
  },
  raisedPin: { marginBottom: theme.spacing[8] },
  pinTail: {
    position: 'absolute',
    bottom: -4,
    width: 12,
    height: 12,
    transform: [{ rotate: '45deg' }],
  },
  position: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center' },
  positionHalo: {
    position: 'absolute',
    inset: 0,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.map.userLocation,
    opacity: 0.2,
  },
  positionDot: {
    width: 20,
    height: 20,
    borderRadius: theme.radius.pill,
    borderWidth: 3,
    borderColor: theme.color.fixed.white,
    backgroundColor: theme.color.map.userLocation,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.spacing[3],
    padding: theme.spacing[4],
  },
  texts: { flexGrow: 1, flexBasis: '55%' },
});
