import { View } from 'react-native';

import { useStyles } from '../../theme';

export function Divider({ style }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.divider, style]} />;
}

const createStyles = theme => ({
  divider: { height: 1, backgroundColor: theme.color.stroke.default },
});
