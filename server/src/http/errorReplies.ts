import { LIMITS, type ErrorReply } from '@jobcard/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFull, isStorageUnavailable } from '../db/faults';
import { errors, HttpError } from './errors';

const megabytes = (bytes: number): string => `${bytes / 1024 / 1024} MB`;

function asHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return errors.tooLarge(`A file can be at most ${megabytes(LIMITS.fileBytes)}.`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return errors.tooLarge(
      `This request can be at most ${megabytes(request.routeOptions.bodyLimit)} unzipped.`,
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) return errors.malformed(statusCode, error.message);
  if (isDiskFull(error)) return errors.diskFull();
  return isStorageUnavailable(error) ? errors.unavailable() : errors.internal();
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, body } = asHttpError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, body.message);
  void reply
    .status(statusCode)
    .type('application/json')
    .send({ error: body } satisfies ErrorReply);
}
