import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

const MAX_SKIPPED_COUNT = 1_000;

interface DealsState {
  /** Oldest first. */
  skippedDealIds: string[];
}

const initialState: DealsState = { skippedDealIds: [] };

export const dealsSlice = createSlice({
  name: 'deals',
  initialState,
  reducers: {
    dealSkipped(state, { payload: dealId }: PayloadAction<string>) {
      state.skippedDealIds = [...state.skippedDealIds, dealId].slice(-MAX_SKIPPED_COUNT);
    },
    dealsRestored(state, { payload: dealIds }: PayloadAction<string[]>) {
      state.skippedDealIds = state.skippedDealIds.filter(dealId => !dealIds.includes(dealId));
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { dealSkipped, dealsRestored } = dealsSlice.actions;
