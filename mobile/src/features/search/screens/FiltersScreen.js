import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Button,
  Footer,
  Header,
  Screen,
  ScreenScrollView,
  SectionHeader,
  SegmentedControl,
} from '../../../components';
import { useStyles } from '../../../theme';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { ConnectionBanner } from '../../connectivity/components/ConnectionBanner';
import { GameChips } from '../../games/components/GameChips';
import { CategoryFilter } from '../components/CategoryFilter';
import { CustomDaysFields } from '../components/CustomDaysFields';
import { buildCriteria, RADIUS_OPTIONS } from '../criteria';
import { DATE_RANGE_OPTIONS, formatDateInterval, getCurrentCustomDays } from '../dateRanges';
import { countEvents } from '../nearestRows';
import { DEFAULT_FILTERS, updateFilters } from '../searchSlice';
import { useFilters } from '../useFilters';
import { useSearchPosition } from '../useSearchPosition';
import { useMatchingStores } from '../useSearchResults';

const DATE_SEGMENTS = [{ value: 'any', label: 'Any' }, ...DATE_RANGE_OPTIONS];

function Section({ title, detail, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <SectionHeader title={title} detail={detail} />
      {children}
    </View>
  );
}

/** `area` and `searchText` are the map's, so that the count equals what Apply will show. */
export function FiltersScreen({ navigation, route }) {
  const { area, searchText = '', changes } = route.params ?? {};
  const dispatch = useDispatch();
  const { filters: appliedFilters, today } = useFilters();
  const { position, cityName = 'your location' } = useSearchPosition();
  const [draft, setDraft] = useState({ ...appliedFilters, ...changes });
  const changeDraft = values => setDraft(current => ({ ...current, ...values }));

  const filters = useMemo(
    () => ({ ...draft, customDays: getCurrentCustomDays(draft.customDays, today) }),
    [draft, today],
  );
  const center = area ?? position;
  const { stores, isFinal } = useMatchingStores(
    useMemo(
      () => center && buildCriteria({ center, filters, searchText, today }),
      [center, filters, searchText, today],
    ),
  );

  function applyFilters() {
    dispatch(updateFilters(filters));
    navigation.goBack();
  }

  return (
    <Screen>
      <Header
        title="Filters"
        leading="close"
        trailing={<Button variant="link" label="Reset" onPress={() => setDraft(DEFAULT_FILTERS)} />}
      />
      <ScreenScrollView>
        <ConnectionBanner />
        <Section title="Category">
          <CategoryFilter
            categories={filters.categories}
            onChange={categories => changeDraft({ categories })}
          />
        </Section>
        <Section
          title="Game"
          detail={filters.gameIds.length > 0 && `${filters.gameIds.length} selected`}
        >
          <GameChips
            selectedIds={filters.gameIds}
            categories={filters.categories}
            onChange={gameIds => changeDraft({ gameIds })}
          />
        </Section>
        <Section title="Dates" detail={formatDateInterval(filters, today)}>
          <SegmentedControl
            label="Dates"
            options={DATE_SEGMENTS}
            value={filters.dateRange}
            onChange={dateRange => changeDraft({ dateRange })}
          />
          {filters.dateRange === 'custom' && (
            <CustomDaysFields
              days={filters.customDays}
              today={today}
              onChange={customDays => changeDraft({ customDays })}
            />
          )}
        </Section>
        <Section title="Distance" detail={`From ${area ? 'the searched area' : cityName}`}>
          <SegmentedControl
            label="Distance"
            options={RADIUS_OPTIONS}
            value={filters.radiusKm}
            onChange={radiusKm => changeDraft({ radiusKm })}
          />
        </Section>
      </ScreenScrollView>
      <Footer note={searchText ? `Matching “${searchText}”` : null}>
        <Button
          label={joinDetails('Apply', isFinal && formatCount(countEvents(stores), 'event'))}
          onPress={applyFilters}
        />
      </Footer>
    </Screen>
  );
}

const createStyles = theme => ({
  section: { gap: theme.spacing[3], marginBottom: theme.spacing[2] },
});
