import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { useStyles } from '../../theme';
import { Text } from '../basic/Text';

export function ListGroup({ title, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.group, style]}>
      {title ? (
        <Text role="heading" variant="label" tone="muted">
          {title}
        </Text>
      ) : null}
      <Card padded={false} style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const createStyles = theme => ({
  group: { gap: theme.spacing[2] },
  card: { paddingHorizontal: theme.spacing[4] },
});
