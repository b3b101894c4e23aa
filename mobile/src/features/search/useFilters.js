import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useToday } from './dateRanges';
import { selectFilters } from './searchSlice';

/** Returns the saved `filters` as they apply `today`: without a custom range that has passed. */
export function useFilters() {
  const filters = useSelector(selectFilters);
  const today = useToday();

  return useMemo(() => {
    const isExpired = filters.dateRange === 'custom' && filters.customDays.lastDay < today;
    return { filters: isExpired ? { ...filters, dateRange: 'any' } : filters, today };
  }, [filters, today]);
}
