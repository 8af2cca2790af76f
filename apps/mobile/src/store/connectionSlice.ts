import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The Date header has a resolution of one second, and arrives after a network delay. */
const CLOCK_TOLERANCE_MS = 3_000;

export interface ConnectionState {
  isDeviceConnected: boolean;
  isServerReachable: boolean;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The server's time at its latest response. */
  lastResponseTime: number | null;
}

const initialState: ConnectionState = {
  isDeviceConnected: true,
  isServerReachable: true,
  clockOffsetMs: 0,
  lastResponseTime: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDeviceConnected = payload;
      state.isServerReachable = true;
    },
    serverResponded(state, { payload }: PayloadAction<{ serverTime: number; deviceTime: number }>) {
      const clockOffsetMs = payload.serverTime - payload.deviceTime;
      if (Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS)
        state.clockOffsetMs = clockOffsetMs;
      state.lastResponseTime = payload.serverTime;
      state.isServerReachable = true;
    },
    connectionFailed(state) {
      state.isServerReachable = false;
    },
  },
  selectors: { selectIsOffline: state => !state.isDeviceConnected || !state.isServerReachable },
});

export const { networkChanged, serverResponded, connectionFailed } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
