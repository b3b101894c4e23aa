import { View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { Text } from '../basic/Text';
import { Touchable } from '../basic/Touchable';

/** A single choice among a few `options`. `label` is the group's accessible name. */
export function SegmentedControl({ label, options, value, onChange, disabled = false, style }) {
  const { color, spacing } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            hitSlop={{ top: spacing[1], bottom: spacing[1] }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? color.brand.onFill : color.fg.muted}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = theme => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: theme.spacing[0.5],
    borderRadius: theme.radius.input,
    borderWidth: 1,
    borderColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.input,
  },
  segment: {
    flexGrow: 1,
    minHeight: theme.size.touchTarget - theme.spacing[1],
    justifyContent: 'center',
    paddingHorizontal: theme.spacing[1],
    borderRadius: theme.radius.input - theme.spacing[0.5] - 1,
  },
  selected: { backgroundColor: theme.color.brand.fill },
});
