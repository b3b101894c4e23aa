import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { Sheet } from './Sheet';
import { useStyles } from '../../theme';
import { matchesSearchText } from '../../utils/text';
import { Button } from '../basic/Button';
import { Text } from '../basic/Text';
import { ChoiceRow } from '../forms/ChoiceRow';
import { SearchField } from '../forms/SearchField';
import { Divider } from '../layout/Divider';

/**
 * Picks from `options: [{value, label, subtitle?, icon?, iconColor?}]`. A single choice closes the
 * picker. With `multiple`, `value` is an array and each press toggles one option.
 */
export function OptionPicker({ visible, title, searchable = true, ...props }) {
  return (
    <Sheet visible={visible} title={title} fullHeight={searchable} onClose={props.onClose}>
      {searchable ? (
        <SearchableOptions {...props} />
      ) : (
        <View>
          {props.options.map(option => (
            <OptionRow key={option.value} option={option} {...props} />
          ))}
        </View>
      )}
    </Sheet>
  );
}

function SearchableOptions({ options, searchPlaceholder = 'Search', renderFooter, ...selection }) {
  const styles = useStyles(createStyles);
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label, subtitle }) =>
    matchesSearchText(`${label} ${subtitle ?? ''}`, searchText),
  );
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={searchPlaceholder}
        style={styles.search}
      />
      <FlatList
        data={matchingOptions}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => <OptionRow option={item} {...selection} />}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.empty}>
            {searchText ? `Nothing matches “${searchText}”.` : 'Nothing to choose from yet.'}
          </Text>
        }
        ListFooterComponent={renderFooter?.(searchText)}
        contentContainerStyle={styles.list}
      />
      {selection.multiple && (
        <Button label="Done" onPress={selection.onClose} style={styles.done} />
      )}
    </>
  );
}

function OptionRow({ option, value, multiple = false, onChange, onClose }) {
  const isSelected = multiple ? value.includes(option.value) : value === option.value;

  function handlePress() {
    if (multiple) {
      onChange(isSelected ? value.filter(item => item !== option.value) : [...value, option.value]);
    } else {
      onChange(option.value);
      onClose();
    }
  }

  return (
    <ChoiceRow
      multiple={multiple}
      selected={isSelected}
      icon={option.icon}
      iconColor={option.iconColor}
      title={option.label}
      subtitle={option.subtitle}
      onPress={handlePress}
    />
  );
}

const createStyles = theme => ({
  search: { marginHorizontal: theme.size.screenPadding, marginBottom: theme.spacing[1] },
  list: { paddingHorizontal: theme.size.screenPadding, paddingBottom: theme.spacing[4] },
  empty: { paddingVertical: theme.spacing[8] },
  done: { marginHorizontal: theme.size.screenPadding, marginVertical: theme.spacing[3] },
});
