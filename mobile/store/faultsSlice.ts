import type { AppThunk } from '.';
import { mirrorOf } from './mirror';

export const faultsReducer = mirrorOf('faults');

export const recordFault =
  (what: string, error: unknown): AppThunk<void> =>
  (_dispatch, _getState, phone) =>
    phone.faults.record(what, error);

export const readFaultReport = (): AppThunk<string> => (_dispatch, _getState, phone) => phone.faults.report();
