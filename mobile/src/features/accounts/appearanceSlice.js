import { createSlice } from '@reduxjs/toolkit';

export const appearanceSlice = createSlice({
  name: 'appearance',
  /** `system`, `light` or `dark`. */
  initialState: 'system',
  reducers: { setAppearance: (state, action) => action.payload },
  selectors: { selectAppearance: state => state },
});

export const { setAppearance } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
