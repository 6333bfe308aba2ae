import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';
import type { ApiError, ErrorReply } from '@jobcard/domain';

export interface RequestError extends ApiError {
  /** 0 when no answer came from our server, which may then have acted on the request or not. */
  status: number;
}

const UNANSWERED: RequestError = {
  status: 0,
  code: 'unanswered',
  message: 'The server did not answer. Check your connection, then try again.',
};

/** A proxy's page, whatever its status, is not our server's answer. */
export function toRequestError({ status, data }: FetchBaseQueryError): RequestError {
  const error = (data as Partial<ErrorReply> | null | undefined)?.error;
  return typeof status === 'number' && typeof error?.message === 'string' ? { ...error, status } : UNANSWERED;
}

/** Whatever a query or a mutation failed with, in one shape. */
export function problemOf(thrown: unknown): RequestError {
  const { status = 0, code = 'unexpected', message, fields } = (thrown ?? {}) as Partial<RequestError>;
  return { status, code, message: message ?? 'Something went wrong. Try again.', fields };
}

export const needsSubscription = (problem: RequestError): boolean => problem.status === 402;

/** True when a failure leaves open whether the server acted on the request. */
export function mayHaveArrived(thrown: unknown): boolean {
  const { status } = problemOf(thrown);
  return status === 0 || status >= 500;
}

/** True when a create was refused because an earlier try, with other values, had already used its id. */
export function wasSavedEarlier(thrown: unknown): boolean {
  const { code, fields } = problemOf(thrown);
  return code === 'taken' && fields?.id !== undefined;
}
