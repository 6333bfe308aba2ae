import { configureStore, isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { api } from './api';
import { needsSubscription, problemOf } from './requestError';
import { sessionSet, sessionSlice, type Session } from './sessionSlice';
import { toastSlice } from './toastSlice';
import { untickedJobsSlice } from './untickedJobsSlice';

const SESSION_KEY = 'jobcard.office.session.v1';

function storedSession(): Session | null {
  try {
    return JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null') as Session | null;
  } catch {
    return null;
  }
}

/** The first sign of an expiry can be a refused edit. */
const noticeExpiry: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    if (isRejectedWithValue(action) && needsSubscription(problemOf(action.payload))) {
      dispatch(api.util.invalidateTags(['Me', 'Billing']));
    }
    return next(action);
  };

export const store = configureStore({
  reducer: {
    session: sessionSlice.reducer,
    toast: toastSlice.reducer,
    untickedJobs: untickedJobsSlice.reducer,
    [api.reducerPath]: api.reducer,
  },
  preloadedState: { session: { current: storedSession(), endedBecause: null } },
  middleware: (defaults) => defaults().concat(api.middleware, noticeExpiry),
});
setupListeners(store.dispatch);

let known = store.getState().session.current;
store.subscribe(() => {
  const [before, session] = [known, store.getState().session.current];
  if (session === before) return;
  known = session;
  localStorage.setItem(SESSION_KEY, JSON.stringify(session));
  // Nothing that one user loaded may show to the next.
  if (before && before.userId !== session?.userId) store.dispatch(api.util.resetApiState());
});

// Signing in or out in one tab does so in all of them.
window.addEventListener('storage', ({ key }) => {
  if (key === SESSION_KEY) store.dispatch(sessionSet(storedSession()));
});

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;
