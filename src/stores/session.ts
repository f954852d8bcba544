import type { Account, Session } from '@homebaker/domain/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from './accountApi';

interface SessionState {
  /** Saved in the keychain, never with the rest of the state. */
  token: string | null;
  account: Account | null;
}

const initialState: SessionState = { token: null, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Session>) => payload,
    tokenLoaded: (state, { payload: token }: PayloadAction<string | null>) =>
      token ? { ...state, token } : initialState,
    signedOut: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(accountApi.endpoints.me.matchFulfilled, (state, { payload }) => {
      state.account = state.token ? payload : null;
    }),
});

export const { signedIn, tokenLoaded, signedOut } = sessionSlice.actions;
