import { View } from 'react-native';

import { useStyles } from '../../theme';
import { IconLabel } from '../basic/IconLabel';
import { Text } from '../basic/Text';
import { useLiveRegion } from '../feedback/useLiveRegion';

/** Places `label` above an input, and its `error` or else its `hint` below. */
export function Field({ label, error, hint, style, children }) {
  const styles = useStyles(createStyles);
  const liveRegionProps = useLiveRegion(error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="bodySmall" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <View role="alert" {...liveRegionProps}>
          <IconLabel icon="alert-circle" label={error} variant="caption" tone="danger" />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = theme => ({
  field: { gap: theme.spacing[1] },
});
