import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';

const initialState: { theme: ThemePreference } = { theme: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
});

export const { themeChanged } = settingsSlice.actions;
