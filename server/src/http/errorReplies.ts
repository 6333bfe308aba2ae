import { LIMITS, SECOND, type ErrorReply } from '@jobcard/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFull, isStorageUnavailable } from '../db/faults';
import { errors, HttpError, sizeInWords, TooManyRequests } from './errors';

function asHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return errors.tooLarge(`A file can be at most ${sizeInWords(LIMITS.fileBytes)}.`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return errors.tooLarge(
      `This request can be at most ${sizeInWords(request.routeOptions.bodyLimit)} unzipped.`,
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) return errors.malformed(statusCode, error.message);
  if (isDiskFull(error)) return errors.diskFull();
  return isStorageUnavailable(error) ? errors.unavailable() : errors.internal();
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asHttpError(error, request);
  const { statusCode, body } = refusal;
  if (refusal instanceof TooManyRequests) {
    void reply.header('retry-after', Math.ceil(refusal.waitMilliseconds / SECOND));
  }
  if (statusCode >= 500) request.log.error({ err: error }, body.message);
  void reply
    .status(statusCode)
    .type('application/json')
    .send({ error: body } satisfies ErrorReply);
}
