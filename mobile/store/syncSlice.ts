import type { AppThunk } from '.';
import { mirrorOf } from './mirror';

export const syncReducer = mirrorOf('sync');

export const syncNow = (): AppThunk => (_dispatch, _getState, phone) => phone.syncNow();

/** The time, corrected by the server's clock. */
export const readNow = (): AppThunk<number> => (_dispatch, _getState, phone) => phone.now();

export const setPhotosOnWifiOnly =
  (on: boolean): AppThunk =>
  (_dispatch, _getState, phone) =>
    phone.setPhotosOnWifiOnly(on);

/** Syncs, with the photos that were waiting for Wi-Fi. */
export const sendPhotosNow = (): AppThunk => (_dispatch, _getState, phone) => phone.sendPhotosNow();
