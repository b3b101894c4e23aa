import { View } from 'react-native';

import { Input } from './Input';
import { useInputFrame } from './useInputFrame';
import { useStyles } from '../../theme';
import { Icon } from '../basic/Icon';
import { IconButton } from '../basic/IconButton';

/** `placeholder` is also the accessible name. `floating` is for use over the map. */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  trailing,
  floating = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { frameStyle, focusHandlers } = useInputFrame({ onFocus, onBlur });
  return (
    <View style={[frameStyle, styles.frame, floating && styles.floating, style]}>
      <Icon name="magnify" tone={floating ? 'default' : 'muted'} style={styles.icon} />
      <Input
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...focusHandlers}
        {...inputProps}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      ) : null}
      {trailing}
    </View>
  );
}

const createStyles = theme => ({
  frame: {
    minHeight: theme.size.searchBar,
    gap: 0,
    paddingRight: theme.spacing[1],
    borderRadius: theme.radius.pill,
  },
  floating: { backgroundColor: theme.color.bg.floating, boxShadow: theme.shadow.floating },
  icon: { marginRight: theme.spacing[2] },
});
