import { Image, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useServerUrl } from '../../api';
import { useStyles, useTheme } from '../../theme';

/**
 * Shows the photo at the server path `avatarUrl` over the initial of `name`, so the initial
 * remains while the photo loads or is unavailable. `highlighted` marks the signed-in user.
 */
export function Avatar({
  name,
  avatarUrl,
  size = 40,
  highlighted = false,
  deleted = false,
  style,
}) {
  const { color } = useTheme();
  const styles = useStyles(createStyles);
  const [initial = ''] = Array.from(name ?? '');
  const fontSize = Math.max(12, Math.round(size * 0.4));
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        highlighted && styles.highlighted,
        { width: size, height: size },
        style,
      ]}
    >
      {deleted ? (
        <Icon name="account-off-outline" size={size / 2} tone="muted" />
      ) : (
        <Text
          variant="headingMedium"
          allowFontScaling={false}
          color={highlighted ? color.brand.onFill : color.fg.default}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {initial.toUpperCase()}
        </Text>
      )}
      {avatarUrl ? <AvatarPhoto path={avatarUrl} /> : null}
    </View>
  );
}

function AvatarPhoto({ path }) {
  const styles = useStyles(createStyles);
  const uri = useServerUrl(path);
  return <Image accessibilityIgnoresInvertColors source={{ uri }} style={styles.photo} />;
}

const createStyles = theme => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.color.bg.control,
  },
  highlighted: { backgroundColor: theme.color.brand.fill },
  photo: { position: 'absolute', width: '100%', height: '100%' },
});
