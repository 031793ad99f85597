// Who is signed in. Every per-user slice is filled by `sessionStarted` and cleared by `sessionEnded`.
import { createSlice } from '@reduxjs/toolkit';

const initialState = { status: 'loading', user: null, expiredEmail: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoadFailed: () => ({ ...initialState, status: 'loadFailed' }),
    sessionStarted: (state, { payload }) => ({ ...initialState, status: 'signedIn', user: payload.user }),
    sessionEnded: (state, { payload }) => ({
      ...initialState,
      status: 'signedOut',
      expiredEmail: payload?.expiredEmail ?? null,
    }),
    userUpdated(state, { payload: user }) {
      state.user = user;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectUser: (state) => state.user,
    selectLastEmail: (state) => state.expiredEmail,
    selectIsSessionExpired: (state) => state.expiredEmail !== null,
  },
});

export const { sessionLoadFailed, sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectSessionStatus, selectUser, selectLastEmail, selectIsSessionExpired } =
  sessionSlice.selectors;
