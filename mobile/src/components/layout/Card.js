import { View } from 'react-native';

import { useStyles } from '../../theme';
import { getSelectionProps } from '../basic/selectionProps';
import { Touchable } from '../basic/Touchable';

/** With `padded={false}` the card clips its content, so a cover can reach its edges. */
export function Card({ onPress, selected, padded = true, role, style, ...props }) {
  const styles = useStyles(createStyles);
  const cardStyle = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable
      onPress={onPress}
      style={cardStyle}
      {...getSelectionProps(selected, role)}
      {...props}
    />
  ) : (
    <View role={role} style={cardStyle} {...props} />
  );
}

const createStyles = theme => ({
  card: {
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.color.stroke.default,
    backgroundColor: theme.color.bg.card,
    boxShadow: theme.shadow.card,
  },
  padded: { padding: theme.spacing[4] },
  clipped: { overflow: 'hidden' },
  selected: { borderColor: theme.color.stroke.focus, backgroundColor: theme.color.brand.subtle },
});
