import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

/** Whether the shopper last chose a product as a favorite, by product ID, since the app started. */
type FavoriteChoices = Record<string, boolean>;

const initialState: FavoriteChoices = {};

/** A choice overrides the cached IDs, whose response can be older even if it arrives later. */
export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState,
  reducers: {
    favoriteChanged(state, { payload }: PayloadAction<{ productId: string; isFavorite: boolean }>) {
      state[payload.productId] = payload.isFavorite;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { favoriteChanged } = favoritesSlice.actions;
