import {
  CHECKSUMS_PER_PULL,
  eachPackedOp,
  LIMITS,
  PAGE_KB,
  PROTOCOL,
  SYNC_ERRORS,
  type LeanQuery,
} from '@jobcard/domain';
import type { FastifyRequest } from 'fastify';
import { boolean, mixed, number, object, string } from 'yup';
import { errors, HttpError } from '../http/errors';
import { readBody, readQuery } from '../http/input';

const isChecksumList = (value: unknown): value is string[] =>
  Array.isArray(value) &&
  value.length <= CHECKSUMS_PER_PULL &&
  value.every((checksum) => typeof checksum === 'string');

const PAGE_KB_RULE = `pageKb must be a number from ${PAGE_KB.smallest} to ${PAGE_KB.largest}.`;
const PROTOCOL_RULE = 'protocol must be a whole number, from 1.';

const leanSchema = object({
  since: string().strict().typeError('since must be given once.'),
  has: mixed(isChecksumList)
    .transform((value: unknown) => (typeof value === 'string' ? value.split('.') : value))
    .typeError(`has must list at most ${CHECKSUMS_PER_PULL} checksums.`),
  pageKb: number()
    .typeError(PAGE_KB_RULE)
    .min(PAGE_KB.smallest, PAGE_KB_RULE)
    .max(PAGE_KB.largest, PAGE_KB_RULE),
});

const pullSchema = leanSchema.shape({ stock: string().oneOf(['inline'] as const) });

const protocolSchema = object({
  protocol: number().strict().typeError(PROTOCOL_RULE).integer(PROTOCOL_RULE).min(1, PROTOCOL_RULE),
});

// Each op is read by itself, so that a bad one fails alone.
const pushSchema = object({
  ops: mixed((value): value is unknown[] => Array.isArray(value))
    .typeError('ops must be a list.')
    .required(),
  epoch: string().strict().typeError('epoch must be text.').nullable(),
  completionsWait: boolean().strict().typeError('completionsWait must be true or false.'),
  lean: leanSchema.typeError('lean must be an object.').default(undefined).optional(),
});

export interface Push {
  ops: unknown[];
  protocol: number;
  epoch?: string | null;
  completionsWait?: boolean;
  lean?: Partial<LeanQuery>;
}

/** A batch's limits hold for its ops as unpacked, so that packing cannot multiply a request's work. */
function unpacked(packed: unknown[]): unknown[] {
  const asSent = new Set(packed.slice(0, LIMITS.opsPerBatch));
  const ops: unknown[] = [];
  let characters = 0;
  for (const op of eachPackedOp(packed)) {
    if (ops.push(op) > LIMITS.opsPerBatch)
      throw errors.tooLarge(`A batch can have at most ${LIMITS.opsPerBatch} ops.`);
    if (!asSent.has(op) && (characters += lengthOf(op)) > LIMITS.batchBytes)
      throw errors.tooLarge(`A batch can be at most ${LIMITS.batchBytes / 2 ** 20} MB unpacked.`);
  }
  return ops;
}

function lengthOf(op: unknown): number {
  try {
    return JSON.stringify(op).length;
  } catch {
    // Nested too deeply to measure.
    return Infinity;
  }
}

export function readPush(request: FastifyRequest): Push {
  // First, since the rest of a newer push may have any shape.
  const { protocol = 1 } = readBody(request, protocolSchema);
  if (protocol > PROTOCOL) {
    const message = `This app speaks protocol ${protocol}, and the server only ${PROTOCOL}. Update the server.`;
    throw new HttpError(409, SYNC_ERRORS.newerProtocol, message);
  }
  const push = readBody(request, pushSchema);
  return { ...push, protocol, ops: unpacked(push.ops) };
}

export const readPull = (request: FastifyRequest): Partial<LeanQuery> & { stock?: 'inline' } =>
  readQuery(request, pullSchema);
