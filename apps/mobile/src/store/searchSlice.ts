import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const MAX_RECENT_QUERY_COUNT = 8;

interface SearchState {
  /** Newest first. */
  recentQueries: string[];
}

const initialState: SearchState = { recentQueries: [] };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    querySearched(state, { payload: query }: PayloadAction<string>) {
      const otherQueries = state.recentQueries.filter(
        recentQuery => recentQuery.toLowerCase() !== query.toLowerCase(),
      );
      state.recentQueries = [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
    },
    recentQueriesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { querySearched, recentQueriesCleared } = searchSlice.actions;
