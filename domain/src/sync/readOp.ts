import {
  array,
  boolean,
  mixed,
  object,
  string,
  type BooleanSchema,
  type NumberSchema,
  type Schema,
} from 'yup';
import { spanProblem } from '../card/hours';
import { isRecord } from '../isRecord';
import { LIMITS } from '../limits';
import type { ContactField } from '../records';
import { check, checkedNumber, isUuid, parsedText, timestampText, uuidText } from '../schemaParts';
import { parseContactField } from '../text/contact';
import { refused, understood, type Parsed } from '../text/parsed';
import { priceProblem, quantityProblem } from '../text/typedNumbers';
import { ROW_ENTITIES, type Change, type Entity, type JobPayload, type OutboxOp } from './wire';

const isVersion = (value: unknown): boolean =>
  Number.isInteger(value) && Number(value) >= 1 && Number(value) < 2 ** 31;
const isAnswer = (value: unknown): boolean => value === null || typeof value !== 'object';

const id = uuidText().required();
const moment = timestampText().required();
const ids = array(id).max(LIMITS.rowsPerJob).required();
const flag = (): BooleanSchema => boolean().strict();
const degrees = (limit: number): NumberSchema =>
  checkedNumber((value) => (Math.abs(value) <= limit ? undefined : 'The GPS position is not on the globe.'));
const contact = (field: ContactField): Schema =>
  parsedText((typed) => parseContactField(field, typed)).nullable();
const mapOf = (message: string, most: number, fits: (key: string, value: unknown) => boolean): Schema =>
  mixed().test('entries', message, (map) => {
    if (map === undefined) return true;
    const entries = isRecord(map) ? Object.entries(map) : undefined;
    return (
      entries !== undefined && entries.length <= most && entries.every(([key, value]) => fits(key, value))
    );
  });

const PAYLOAD_SCHEMAS: Record<Entity, Schema> = {
  job: object({
    updatedAt: moment,
    notes: string().strict().max(LIMITS.notesLength, 'Notes can have at most 20 000 characters.'),
    status: string().oneOf(['in_progress', 'completed'], 'A phone can only start or complete a job.'),
    startedAt: timestampText(),
    templateVersions: mapOf(
      'templateVersions must map template ids to versions.',
      LIMITS.formsPerJob,
      (key, version) => isUuid(key) && isVersion(version),
    ),
    completedAt: timestampText(),
    signedFor: object({ timeEntryIds: ids, jobProductIds: ids }).default(undefined),
    startLat: degrees(90),
    startLng: degrees(180),
    completeLat: degrees(90),
    completeLng: degrees(180),
  }),
  client: object({
    jobId: id,
    updatedAt: moment,
    contactName: contact('contactName'),
    phone: contact('phone'),
    email: contact('email'),
  }),
  timeEntry: object({
    jobId: id,
    start: moment,
    end: timestampText().nullable().defined(),
    billable: flag().required(),
  }),
  jobProduct: object({
    jobId: id,
    productId: id,
    storeId: id,
    quantity: checkedNumber(quantityProblem).required(),
    unitPriceCents: checkedNumber(priceProblem).required(),
  }),
  formResponse: object({
    jobId: id,
    templateId: id,
    templateVersion: checkedNumber((value) =>
      isVersion(value) ? undefined : 'There is no such form version.',
    ).required(),
    updatedAt: moment,
    answers: mapOf(
      'answers must map field keys to text, numbers, true, false or null.',
      LIMITS.fieldsPerForm,
      (_key, answer) => isAnswer(answer),
    ).required(),
  }),
  photo: object({
    jobId: id,
    takenAt: moment,
    updatedAt: moment,
    caption: string()
      .strict()
      .nullable()
      .max(LIMITS.captionLength, 'A caption can have at most ${max} characters.'),
  }),
  signature: object({
    jobId: id,
    signerName: string()
      .trim()
      .required("Enter the signer's name.")
      .max(LIMITS.nameLength, "The signer's name can have at most ${max} characters."),
    signedAt: moment,
  }),
};
const VOID_SCHEMA = object({ jobId: id });

function jobPayloadProblem(payload: JobPayload): string | undefined {
  const { status, startedAt, completedAt, signedFor, startLat, startLng, completeLat, completeLng } = payload;
  if (status === 'in_progress' && !startedAt) return 'A start needs startedAt.';
  if (status === 'completed' && !(completedAt && signedFor))
    return 'A completion needs completedAt and signedFor.';
  if (typeof startLat !== typeof startLng || typeof completeLat !== typeof completeLng) {
    return 'A GPS position needs both its latitude and its longitude.';
  }
  return undefined;
}

function crossFieldProblem(change: Change): string | undefined {
  if (change.op === 'delete') return undefined;
  if (change.entity === 'timeEntry') return spanProblem(change.payload);
  return change.entity === 'job' ? jobPayloadProblem(change.payload) : undefined;
}

function schemaFor(entity: unknown, op: unknown): Parsed<Schema> {
  const known = Object.keys(PAYLOAD_SCHEMAS).find((name): name is Entity => name === entity);
  if (!known) return refused(`entity must be one of ${Object.keys(PAYLOAD_SCHEMAS).join(', ')}.`);
  if (op === 'upsert') return understood(PAYLOAD_SCHEMAS[known]);
  if (op !== 'delete') return refused('op must be upsert or delete.');
  return ROW_ENTITIES.some((name) => name === known)
    ? understood(VOID_SCHEMA)
    : refused('Only time entries, product lines and photos can be deleted.');
}

/** Checks an op's shape and gives it in its stored form. The phone runs this at capture, the server on arrival. */
export function readOp(raw: unknown): Parsed<OutboxOp> {
  if (!isRecord(raw) || !isRecord(raw.payload)) return refused('An op must be an object with a payload.');
  const { id: opId, entity, entityId, op } = raw;
  if (typeof opId !== 'string' || opId === '' || opId.length > LIMITS.opIdLength) {
    return refused(`An op's id must be text of 1 to ${LIMITS.opIdLength} characters.`);
  }
  if (!isUuid(entityId)) return refused('entityId must be a UUID.');
  const schema = schemaFor(entity, op);
  if (!schema.ok) return schema;
  const payload = check<unknown>(schema.value, raw.payload);
  if (!payload.ok) return refused(payload.message);
  const clean = {
    id: opId,
    entity,
    entityId: entityId.toLowerCase(),
    op,
    payload: payload.value,
  } as OutboxOp;
  const problem = crossFieldProblem(clean);
  return problem ? refused(problem) : understood(clean);
}

/** The job that an op names, however wrong the rest of it is. */
export function claimedJobId(raw: unknown): string | undefined {
  if (!isRecord(raw)) return undefined;
  const claimed = raw.entity === 'job' ? raw.entityId : isRecord(raw.payload) && raw.payload.jobId;
  return isUuid(claimed) ? claimed.toLowerCase() : undefined;
}
