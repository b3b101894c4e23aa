import { View } from 'react-native';

import { Icon, IconLabel, ProgressBar, Text } from '../../../components';
import { useStyles, useTheme } from '../../../theme';

const APPROVAL_STEPS = [
  { label: 'Submitted', progress: 1 },
  { label: 'In review', progress: 0.5 },
  { label: 'On the map', progress: 0 },
];

export function PendingApprovalCard() {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.icon}>
          <Icon name="timer-sand" color={color.brand.onFill} />
        </View>
        <Text role="heading" variant="headingMedium" style={styles.title}>
          Pending approval
        </Text>
      </View>
      <Text>Set up your events now. Players will see them as soon as your store is approved.</Text>
      <View style={styles.steps}>
        {APPROVAL_STEPS.map(({ label, progress }) => (
          <View key={label} style={styles.step}>
            <ProgressBar value={progress} color={color.brand.text} style={styles.track} />
            {progress === 1 ? (
              <IconLabel icon="check" label={label} variant="caption" tone="default" />
            ) : (
              <Text variant="caption" tone={progress > 0 ? 'default' : 'muted'}>
                {label}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const createStyles = theme => ({
  card: {
    gap: theme.spacing[3],
    padding: theme.spacing[5],
    borderRadius: theme.radius.cardLarge,
    backgroundColor: theme.color.brand.subtle,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing[3] },
  icon: {
    padding: theme.spacing[2.5],
    borderRadius: theme.radius.thumbnail,
    backgroundColor: theme.color.brand.fill,
  },
  title: { flex: 1 },
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing[1.5],
    marginTop: theme.spacing[1],
  },
  step: { flexGrow: 1, flexShrink: 1, gap: theme.spacing[2] },
  track: { backgroundColor: theme.color.stroke.strong },
});
