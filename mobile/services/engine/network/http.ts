import { SECOND } from '@jobcard/domain';
import axios, { AxiosError, isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';
import type { Ports } from '../ports';
import { bytesUsed } from './dataUse';
import { asFailure, noAnswer, type SyncFailure } from './failure';

/** How long a request may go without a byte moving. A slow one that is making progress can finish. */
export const DEADLINE = 30 * SECOND;

/** These mean that the request was never sent. */
const LOCAL_FAULTS: (string | undefined)[] = [
  AxiosError.ERR_BAD_OPTION,
  AxiosError.ERR_BAD_OPTION_VALUE,
  AxiosError.ERR_NOT_SUPPORT,
];

const failureOf = (error: unknown): SyncFailure =>
  isAxiosError(error) && !LOCAL_FAULTS.includes(error.code) ? noAnswer() : asFailure(error);

/** Told about how many bytes each request took, whether or not it was answered. */
type Meter = (bytes: number) => void;

function withDeadline({ transport, clock }: Ports, closed: AbortSignal, meter?: Meter): AxiosAdapter {
  const send = axios.getAdapter(transport ?? axios.defaults.adapter);
  return async (config) => {
    if (closed.aborted) throw noAnswer();
    const request = new AbortController();
    let cancelTimer = (): void => undefined;
    let giveUp: (failure: SyncFailure) => void = () => undefined;
    let finished = false;
    const moved = { up: 0, down: 0 };
    const givenUp = new Promise<never>((_resolve, reject) => {
      giveUp = (failure) => {
        reject(failure);
        request.abort();
      };
    });
    const restartTimer = (): void => {
      cancelTimer();
      if (!finished) cancelTimer = clock.after(config.timeout || DEADLINE, () => giveUp(noAnswer(true)));
    };
    const onClose = (): void => giveUp(noAnswer());

    closed.addEventListener('abort', onClose);
    restartTimer();
    try {
      const sent = send({
        ...config,
        timeout: 0,
        signal: request.signal,
        onDownloadProgress: ({ loaded }) => {
          moved.down = loaded;
          restartTimer();
        },
        onUploadProgress: (progress) => {
          moved.up = progress.loaded;
          restartTimer();
          if (!finished) config.onUploadProgress?.(progress);
        },
      });
      const response = { ...(await Promise.race([givenUp, sent])), config };
      meter?.(bytesUsed(response, moved.up));
      return response;
    } catch (error) {
      meter?.(moved.up + moved.down);
      throw failureOf(error);
    } finally {
      finished = true;
      cancelTimer();
      closed.removeEventListener('abort', onClose);
    }
  };
}

/** Resolves with whatever answered, at any status. Rejects with a `SyncFailure` when nothing did. */
export const createHttp = (
  serverUrl: string,
  ports: Ports,
  closed: AbortSignal,
  meter?: Meter,
): AxiosInstance =>
  axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    adapter: withDeadline(ports, closed, meter),
    validateStatus: null,
  });
