import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tokens } from '@jobcard/domain';

export interface Session extends Tokens {
  userId: string;
}

export interface SessionState {
  current: Session | null;
  /** Why the server ended the session, for the sign-in page. */
  endedBecause: string | null;
}

const initialState: SessionState = { current: null, endedBecause: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionSet: (_state, { payload }: PayloadAction<Session | null>) => ({
      current: payload,
      endedBecause: null,
    }),
    sessionRefused: (_state, { payload }: PayloadAction<string>) => ({
      current: null,
      endedBecause: payload,
    }),
  },
});

export const { sessionSet, sessionRefused } = sessionSlice.actions;
