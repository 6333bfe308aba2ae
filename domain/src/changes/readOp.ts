import { isRecord } from '../isRecord';
import { LIMITS } from '../limits';
import { check, isUuid } from '../schemaParts';
import { refused, understood, type Parsed } from '../text/parsed';
import { kindsOf, type OutboxOp } from './kinds';

function unknownKind(op: unknown): string {
  if (op === 'upsert') return 'entity must be a kind of change that this server knows.';
  return op === 'delete'
    ? 'Only time entries, product lines and photos can be deleted.'
    : 'op must be upsert or delete.';
}

/** Checks an op's shape and gives it in its stored form. The phone runs this at capture, the server on arrival. */
export function readOp(raw: unknown): Parsed<OutboxOp> {
  if (!isRecord(raw) || !isRecord(raw.payload)) return refused('An op must be an object with a payload.');
  const { id, entity, entityId, op } = raw;
  if (typeof id !== 'string' || id === '' || id.length > LIMITS.opIdLength) {
    return refused(`An op's id must be text of 1 to ${LIMITS.opIdLength} characters.`);
  }
  if (!isUuid(entityId)) return refused('entityId must be a UUID.');
  const kinds = kindsOf({ entity, entityId, op, payload: raw.payload });
  if (kinds.length === 0) return refused(unknownKind(op));

  const payload = {};
  for (const { schema } of kinds) {
    const part = check<object>(schema, raw.payload, { abortEarly: true });
    if (!part.ok) return refused(part.message);
    Object.assign(payload, part.value);
  }
  const marks = raw.recovered === true && { recovered: true };
  return understood({ id, entity, entityId: entityId.toLowerCase(), op, payload, ...marks } as OutboxOp);
}

/** The job that an op names, however wrong the rest of it is. */
export function claimedJobId(raw: unknown): string | undefined {
  if (!isRecord(raw)) return undefined;
  const claimed = raw.entity === 'job' ? raw.entityId : isRecord(raw.payload) && raw.payload.jobId;
  return isUuid(claimed) ? claimed.toLowerCase() : undefined;
}
