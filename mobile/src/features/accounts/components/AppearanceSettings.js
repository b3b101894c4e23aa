import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SegmentedControl, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { selectAppearance, setAppearance } from '../appearanceSlice';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSettings() {
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" tone="muted">
        Appearance
      </Text>
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => dispatch(setAppearance(value))}
      />
    </View>
  );
}

const createStyles = theme => ({
  section: { gap: theme.spacing[2] },
});
