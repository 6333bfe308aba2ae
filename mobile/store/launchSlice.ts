import { createSlice } from '@reduxjs/toolkit';
import type { AppThunk } from '.';
import { prepareBackground } from '../services/platform/background';
import { becomeSoleWriter } from '../services/platform/soleWriter';

/** Why this copy of the app may not open the storage. */
type Blocked = 'other_tab' | 'unsupported' | null;

const slice = createSlice({
  name: 'launch',
  initialState: null as Blocked,
  reducers: { blocked: (_state, { payload }: { payload: Blocked }) => payload },
});
const { blocked } = slice.actions;
export const launchReducer = slice.reducer;

export const launch = (): AppThunk => async (dispatch, _getState, phone) => {
  try {
    await becomeSoleWriter(() => dispatch(blocked('other_tab')));
  } catch {
    dispatch(blocked('unsupported'));
    return;
  }
  dispatch(blocked(null));
  await phone.open();
  // Every other trigger works without it.
  await phone.faults.attempt('Register the background task', prepareBackground());
};

export const reopen = (): AppThunk => (_dispatch, _getState, phone) => phone.open();
