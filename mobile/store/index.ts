import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Phone } from '../services/engine';
import { catalogueReducer } from './catalogueSlice';
import { faultsReducer } from './faultsSlice';
import { jobsReducer } from './jobsSlice';
import { launchReducer } from './launchSlice';
import { mirrorOf, viewChanged } from './mirror';
import { sessionReducer } from './sessionSlice';
import { syncReducer } from './syncSlice';

const reducer = combineReducers({
  launch: launchReducer,
  session: sessionReducer,
  jobs: jobsReducer,
  catalogue: catalogueReducer,
  sync: syncReducer,
  drafts: mirrorOf('drafts'),
  faults: faultsReducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Phone, UnknownAction>;
export type AppThunk<Result = Promise<void>> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  phone: Phone,
) => Result;

export function createAppStore(phone: Phone): Store<RootState> & { dispatch: AppDispatch } {
  const store = configureStore({
    reducer,
    // Both checks would walk 20,000 products on every save.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: phone }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const publish = (): void => void store.dispatch(viewChanged(phone.view()));
  publish();
  phone.subscribe(publish);
  return store;
}
