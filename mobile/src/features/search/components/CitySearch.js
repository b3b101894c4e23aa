import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Divider, IconTile, ListRow, SkeletonList, Text, TextField } from '../../../components';
import { useStyles } from '../../../theme';
import { loadCities, searchCities } from '../cities/searchCities';

/** A field and its results from the bundled list. `onSelect` gets `{ name, region, position }`. */
export function CitySearch({ onSelect, header, autoFocus = true }) {
  const styles = useStyles(createStyles);
  const [allCities, setAllCities] = useState(null);
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const cities = useMemo(() => searchCities(allCities ?? [], searchText), [allCities, searchText]);

  useEffect(() => {
    loadCities().then(setAllCities);
  }, []);

  const noMatch = allCities ? (
    <Text tone="muted" align="center" style={styles.noMatch}>
      No city matches “{searchText}”. Try a larger one nearby.
    </Text>
  ) : (
    <SkeletonList rowCount={4} leadingSize={44} />
  );

  return (
    <FlatList
      data={cities}
      keyExtractor={({ name, position }) => `${name}:${position.lat}:${position.lng}`}
      renderItem={({ item: city }) => (
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={city.name}
          subtitle={city.region}
          onPress={() => onSelect(city)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <TextField
            label="City"
            icon="magnify"
            placeholder="Search for a city"
            value={text}
            onChangeText={setText}
            autoCorrect={false}
            autoFocus={autoFocus}
            returnKeyType="search"
            textContentType="addressCity"
          />
        </View>
      }
      ListEmptyComponent={searchText ? noMatch : null}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const createStyles = theme => ({
  content: { paddingHorizontal: theme.size.screenPadding, paddingBottom: theme.spacing[4] },
  header: { gap: theme.spacing[5], paddingVertical: theme.spacing[2] },
  noMatch: { paddingVertical: theme.spacing[8] },
});
