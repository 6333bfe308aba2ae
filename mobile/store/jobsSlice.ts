import type { Client } from '@jobcard/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '.';
import { findPosition } from '../services/platform/location';
import type { Capture, SignOffInput } from '../types/capture';
import type { JobView } from '../types/phone';
import { mirrorOf } from './mirror';
import { selectAccount } from './sessionSlice';
import { syncNow } from './syncSlice';

export const jobsReducer = mirrorOf('jobs');

export const selectJob = ({ jobs }: RootState, jobId: string): JobView | undefined =>
  jobs.find((job) => job.id === jobId);

export const selectJobs = (state: RootState): JobView[] => state.jobs;

export const selectTimesheet = createSelector(
  [selectJobs, (state: RootState) => selectAccount(state)?.user.id ?? ''],
  (jobs, userId) => ({ jobs, userId }),
);

/** The clients of this user's jobs, by name. */
export const selectKnownClients = createSelector([selectJobs], (jobs): Client[] => {
  const current = jobs.filter(({ removed, client }) => !removed && client.id !== '');
  const clients = new Map(current.map(({ client }) => [client.id, client]));
  return [...clients.values()].sort((a, b) => a.name.localeCompare(b.name));
});

/** Makes one of the engine's capture calls. It resolves once the change is stored. */
export const capture =
  <Name extends keyof Capture>(name: Name, ...args: Parameters<Capture[Name]>): AppThunk =>
  (_dispatch, _getState, phone) =>
    Reflect.apply(phone.capture[name], phone.capture, args) as Promise<void>;

/** Nothing waits for a fix. Without one, the card says "location not captured". */
const stampWhenFound =
  (jobId: string, moment: 'start' | 'complete'): AppThunk =>
  async (dispatch) => {
    const position = await findPosition();
    if (position) await dispatch(capture('stampLocation', jobId, moment, position)).catch(() => undefined);
  };

export const startJob =
  (jobId: string, options: { timer: boolean }): AppThunk =>
  async (dispatch) => {
    await dispatch(capture('startJob', jobId, options));
    void dispatch(stampWhenFound(jobId, 'start'));
  };

export const completeJob =
  (jobId: string, input: SignOffInput): AppThunk =>
  async (dispatch) => {
    await dispatch(capture('completeJob', jobId, input));
    // The phone is often pocketed straight after Confirm, which would suspend the usual pause before a sync.
    void dispatch(syncNow());
    void dispatch(stampWhenFound(jobId, 'complete'));
  };
