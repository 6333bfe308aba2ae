import type { ApiError } from '@jobcard/domain';
import type { SyncProblem } from '../../../types/phone';

interface Details {
  /** Absent when nothing answered. */
  status?: number;
  /** Present only when the answer was our own server's. */
  error?: ApiError;
  timedOut?: boolean;
  /** Milliseconds that the server asked the phone to wait. */
  retryAfter?: number;
  cause?: unknown;
}

/** A request, or a phase of sync, that did not get its answer. */
export class SyncFailure extends Error implements SyncProblem {
  constructor(
    readonly kind: SyncProblem['kind'],
    message: string,
    readonly details: Details = {},
  ) {
    super(message, { cause: details.cause });
    this.name = 'SyncFailure';
  }

  /** The connection failed or broke off. */
  get unanswered(): boolean {
    return this.kind === 'offline' && this.details.status === undefined;
  }
}

/** The server no longer accepts this sign-in, or the phone no longer has it. */
export class SessionEnded extends Error {
  constructor(readonly reason: 'session_ended' | 'deactivated') {
    super(reason);
    this.name = 'SessionEnded';
  }
}

export const noAnswer = (timedOut = false): SyncFailure =>
  new SyncFailure('offline', 'The server cannot be reached.', { timedOut });

export const strangeAnswer = (status: number): SyncFailure =>
  new SyncFailure('offline', 'The network answered in place of the server. Check your data balance.', {
    status,
  });

/** Anything unexpected happened on the phone, and must not pass for being offline. */
export const asFailure = (error: unknown): SyncFailure =>
  error instanceof SyncFailure
    ? error
    : new SyncFailure(
        'phone',
        `Something went wrong on this phone: ${error instanceof Error ? error.message : 'unknown fault'}`,
        { cause: error },
      );

/** True for a refusal that may be about what was sent, not about the server's state or the session. */
export function blamesContent({ details: { status } }: SyncFailure): boolean {
  return status !== undefined && status >= 400 && status <= 500 && ![408, 429].includes(status);
}
