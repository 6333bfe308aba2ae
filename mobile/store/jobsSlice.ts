import type { AppThunk, RootState } from '.';
import { findPosition } from '../services/platform/location';
import type { Capture, SignOffInput } from '../types/capture';
import type { JobView } from '../types/phone';
import { mirrorOf } from './mirror';

export const jobsReducer = mirrorOf('jobs');

export const selectJob = ({ jobs }: RootState, jobId: string): JobView | undefined =>
  jobs.find((job) => job.id === jobId);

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
  (jobId: string): AppThunk =>
  async (dispatch) => {
    await dispatch(capture('startJob', jobId));
    void dispatch(stampWhenFound(jobId, 'start'));
  };

export const completeJob =
  (jobId: string, input: SignOffInput): AppThunk =>
  async (dispatch) => {
    await dispatch(capture('completeJob', jobId, input));
    void dispatch(stampWhenFound(jobId, 'complete'));
  };
