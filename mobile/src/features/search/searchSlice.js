import { createSlice } from '@reduxjs/toolkit';

export const DEFAULT_FILTERS = {
  categories: [],
  gameIds: [],
  /** `any`, `today`, `week`, `month` or `custom`. */
  dateRange: 'any',
  /** `{ firstDay, lastDay }` as `yyyy-MM-dd`, used when `dateRange` is `custom`. */
  customDays: null,
  radiusKm: 25,
};

const initialState = {
  filters: DEFAULT_FILTERS,
  /** Where the player is: `{ position, source: 'device' | 'ip' | 'city', cityName? }`. */
  location: null,
  hasRequestedLocation: false,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    updateFilters(state, action) {
      Object.assign(state.filters, action.payload);
    },
    setLocation(state, action) {
      state.location = action.payload;
    },
    locationRequested(state) {
      state.hasRequestedLocation = true;
    },
  },
  selectors: {
    selectFilters: state => state.filters,
    selectHasRequestedLocation: state => state.hasRequestedLocation,
    selectLocation: state => state.location,
  },
});

export const { updateFilters, setLocation, locationRequested } = searchSlice.actions;
export const { selectFilters, selectHasRequestedLocation, selectLocation } = searchSlice.selectors;
export const searchReducer = searchSlice.reducer;
