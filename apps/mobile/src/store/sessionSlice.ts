import type { Session } from '@pasyal/core/contracts/auth';
import type { User } from '@pasyal/core/contracts/users';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'tokenExpired' | 'accountDeleted';

export interface SessionState {
  /** Stored in the keychain, never with the rest of the state. */
  token: string | null;
  user: User | null;
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { token: null, user: null, signOutReason: null };

/** Every slice that holds the user's data resets itself on this action. */
export const signedOut = createAction<SignOutReason>('session/signedOut');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => ({
      ...payload,
      signOutReason: null,
    }),
    tokenRestored(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    userUpdated(state, { payload }: PayloadAction<User>) {
      if (state.token) state.user = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (_state, { payload }) => ({
      ...initialState,
      signOutReason: payload,
    })),
});

export const { signedIn, tokenRestored, userUpdated } = sessionSlice.actions;
