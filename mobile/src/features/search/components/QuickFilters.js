import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';

import { Chip, OptionPicker } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { RADIUS_OPTIONS, toggleValue } from '../criteria';
import { ANY_DATE_OPTION, DATE_RANGE_OPTIONS, formatDateFilter } from '../dateRanges';
import { DEFAULT_FILTERS, updateFilters } from '../searchSlice';
import { useFilters } from '../useFilters';
import { useSearchPosition } from '../useSearchPosition';

function MenuChip({ name, label, ...props }) {
  return (
    <Chip
      floating
      label={label}
      aria-label={`${name}: ${label}`}
      trailingIcon="chevron-down"
      {...props}
    />
  );
}

/** `onOpenFilters` takes changes with which the Filters screen starts. */
export function QuickFilters({ onOpenFilters, onChooseCity }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const { filters, today } = useFilters();
  const { source, cityName } = useSearchPosition();
  const scrollRef = useRef(null);
  const [openPicker, setOpenPicker] = useState(null);
  const changeFilters = changes => dispatch(updateFilters(changes));

  // Selected categories come first, so that none is hidden beyond the screen's edge.
  const categories = [...new Set([...filters.categories, ...Object.keys(theme.category)])];

  function toggleCategory(category) {
    changeFilters({ categories: toggleValue(filters.categories, category) });
    scrollRef.current.scrollTo({ x: 0 });
  }

  function selectDateRange(dateRange) {
    if (dateRange === 'custom') {
      onOpenFilters({ dateRange });
    } else {
      changeFilters({ dateRange });
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {(source === 'city' || source === 'ip') && (
          <MenuChip
            name="Location"
            icon="map-marker-outline"
            label={cityName ?? 'Approximate'}
            onPress={onChooseCity}
          />
        )}
        <MenuChip
          name="Dates"
          label={formatDateFilter(filters, today)}
          selected={filters.dateRange !== DEFAULT_FILTERS.dateRange}
          onPress={() => setOpenPicker('dates')}
        />
        <MenuChip
          name="Distance"
          label={`${filters.radiusKm} km`}
          selected={filters.radiusKm !== DEFAULT_FILTERS.radiusKm}
          onPress={() => setOpenPicker('distance')}
        />
        {filters.gameIds.length > 0 && (
          <MenuChip
            name="Games"
            label={formatCount(filters.gameIds.length, 'game')}
            selected
            onPress={() => onOpenFilters()}
          />
        )}
        {categories.map(category => (
          <Chip
            key={category}
            floating
            label={theme.category[category].label}
            icon={theme.category[category].icon}
            iconColor={theme.category[category].text}
            selected={filters.categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </ScrollView>
      <OptionPicker
        title="Dates"
        visible={openPicker === 'dates'}
        searchable={false}
        options={[ANY_DATE_OPTION, ...DATE_RANGE_OPTIONS]}
        value={filters.dateRange}
        onChange={selectDateRange}
        onClose={() => setOpenPicker(null)}
      />
      <OptionPicker
        title="Distance"
        visible={openPicker === 'distance'}
        searchable={false}
        options={RADIUS_OPTIONS}
        value={filters.radiusKm}
        onChange={radiusKm => changeFilters({ radiusKm })}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
}

const createStyles = theme => ({
  chips: {
    gap: theme.spacing[2],
    paddingHorizontal: theme.size.screenPadding,
    paddingVertical: theme.spacing[2.5],
  },
});
