import type { AppThunk } from '.';
import { mirrorOf } from './mirror';

export const syncReducer = mirrorOf('sync');

export const syncNow = (): AppThunk => (_dispatch, _getState, phone) => phone.syncNow();

/** The time, corrected by the server's clock. */
export const readNow = (): AppThunk<number> => (_dispatch, _getState, phone) => phone.now();
