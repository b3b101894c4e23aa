import { useDispatch } from 'react-redux';

import { EmptyState } from '../../../components';
import { useTheme } from '../../../theme';
import { useIsServerReachable } from '../../connectivity/reachability';
import { RADIUS_OPTIONS } from '../criteria';
import { formatDateFilter } from '../dateRanges';
import { DEFAULT_FILTERS, updateFilters } from '../searchSlice';
import { useFilters } from '../useFilters';

/** "for “catan” in Trading card": each filter is named, since any of them can be the cause. */
function describeSubject({ categories, gameIds }, searchText, theme) {
  const subjects = [
    searchText && `“${searchText}”`,
    gameIds.length > 0 && (gameIds.length === 1 ? 'that game' : 'those games'),
    categories.map(category => theme.category[category].label).join(' or '),
  ].filter(Boolean);
  return subjects.length > 0 ? `for ${subjects.join(' in ')}` : null;
}

function describeDates(filters, today) {
  if (filters.dateRange === 'any') {
    return null;
  }
  const label = formatDateFilter(filters, today);
  return filters.dateRange === 'custom' ? `on ${label}` : label.toLowerCase();
}

/** Says what was searched, and offers the changes most likely to find an event. */
export function NoResults({ searchText, onClearSearch, ...stateProps }) {
  const theme = useTheme();
  const dispatch = useDispatch();
  const { filters, today } = useFilters();
  const { radiusKm } = filters;
  const phrases = [
    useIsServerReachable() ? 'Nothing' : 'Nothing saved',
    describeSubject(filters, searchText, theme),
    `within ${radiusKm} km`,
    describeDates(filters, today),
  ];

  const widerRadius = RADIUS_OPTIONS.find(
    ({ value }) => value > radiusKm && value >= DEFAULT_FILTERS.radiusKm,
  );
  const createAction = (label, changes) => ({
    label,
    onPress: () => dispatch(updateFilters(changes)),
  });
  const [primaryAction, secondaryAction] = [
    widerRadius && createAction(`Widen to ${widerRadius.label}`, { radiusKm: widerRadius.value }),
    searchText && { label: 'Search for anything', onPress: onClearSearch },
    filters.dateRange !== 'any' && createAction('Show any date', { dateRange: 'any' }),
    filters.categories.length + filters.gameIds.length > 0 &&
      createAction('Show all games', { categories: [], gameIds: [] }),
  ].filter(Boolean);

  return (
    <EmptyState
      icon="map-search-outline"
      title="No events match – widen distance or dates."
      message={`${phrases.filter(Boolean).join(' ')}.`}
      actionLabel={primaryAction?.label}
      onAction={primaryAction?.onPress}
      secondaryLabel={secondaryAction?.label}
      onSecondaryAction={secondaryAction?.onPress}
      {...stateProps}
    />
  );
}
