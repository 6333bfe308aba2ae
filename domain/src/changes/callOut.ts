import { array, object } from 'yup';
import { blankCard } from '../card/types';
import { LIMITS } from '../limits';
import type { Client, Timestamp } from '../records';
import { nameText, trimmedText } from '../schemaParts';
import { priceProblem } from '../text/typedNumbers';
import * as field from './fields';
import type { ChangeKind, RecoveredRecords, UpsertOf } from './kind';

interface Payload {
  jobId: string;
  description: string;
  openedAt: Timestamp;
  client: Pick<Client, 'id' | 'name' | 'address'>;
  templateIds?: string[];
  /** Set when the job is not new, but may be missing from a restored server. */
  recovered?: RecoveredRecords;
}

/** Stands in for a job's number until the server gives it one. */
export const UNNUMBERED = 'Call-out';

/** The rules for what is typed, which the phone's form shares. */
export const CALL_OUT_TEXT = {
  description: trimmedText(LIMITS.descriptionLength).required('Describe the work.'),
  name: nameText("Enter the client's name."),
  address: trimmedText(LIMITS.addressLength).required('Enter the address.'),
};

const { id, isList, isShape, isText } = field;
const named = { id: field.isStoredId, name: isText(LIMITS.nameLength) };
const isWord = isText(LIMITS.nameLength);
const isOptions = isList(LIMITS.optionsPerField, isWord);
/** Only its outline. The server checks a form in full if it has to make it. */
const isFormField = field.isMap(
  5,
  isWord,
  (value) => typeof value === 'boolean' || isWord(value) || isOptions(value),
);
const isRecovered = isShape({
  number: isText(20),
  products: isList(
    LIMITS.rowsPerJob,
    isShape({ ...named, ...field.PRODUCT_NAME, unitPriceCents: field.isNumber(priceProblem) }),
  ),
  stores: isList(LIMITS.rowsPerJob, isShape(named)),
  templates: isList(
    LIMITS.answeredFormsPerJob,
    isShape({ ...named, version: field.isVersion, fields: isList(LIMITS.fieldsPerForm, isFormField) }),
  ),
});

/** Opens a job from the phone. The card's ops follow it. */
export const callOut: ChangeKind<UpsertOf<'callOut', Payload>> = {
  matches: field.isUpsertOf('callOut'),
  schema: object({
    jobId: id,
    description: CALL_OUT_TEXT.description,
    openedAt: field.moment,
    client: object({
      id,
      name: CALL_OUT_TEXT.name,
      address: CALL_OUT_TEXT.address,
    }).required(),
    templateIds: array(id).max(LIMITS.formsPerJob, 'Attach at most ${max} forms.'),
    recovered: field.guarded(
      "recovered must give the job's number, products, stores and forms.",
      isRecovered,
    ),
  }),
  protocol: () => 2,
  references: ({ payload }) => ({ forms: payload.templateIds?.map((templateId) => ({ id: templateId })) }),
  office: false,
  problem: (_state, { entityId, payload }) =>
    entityId === payload.jobId ? undefined : "A call-out's entityId must be its jobId.",
  opens({ payload: { jobId, description, openedAt, client, templateIds, recovered } }, userId) {
    const plan = { id: jobId, number: UNNUMBERED, clientId: client.id, assigneeId: userId, description };
    const blank = { contactName: null, phone: null, email: null, accountCode: null, contactEditedAt: {} };
    return {
      card: blankCard({ ...plan, scheduledAt: openedAt, templateIds: [...new Set(templateIds)] }, openedAt),
      client: { ...client, ...blank, updatedAt: openedAt, deleted: false },
      recovered,
    };
  },
  // On a job that exists it does nothing, however often it is sent.
  merge: () => ({}),
  replaces: ({ payload }) => (payload.recovered ? 'recovery' : undefined),
  describe: ({ payload: { client, description, recovered } }) =>
    recovered
      ? { summary: 'Job details, sent again after the server was restored' }
      : field.quoting(`Call-out to ${client.name}`, description),
};
