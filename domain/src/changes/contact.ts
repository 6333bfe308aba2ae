import { object, type Schema } from 'yup';
import { CONTACT_FIELDS, type Client, type ContactField, type Timestamp } from '../records';
import { parsedText } from '../schemaParts';
import { CONTACT_LABELS, parseContactField } from '../text/contact';
import { id, isUpsertOf, moment } from './fields';
import type { ChangeKind, MergeContext, UpsertOf } from './kind';
import { editTime, lastWrite, type MergeLog } from './lastWrite';

type ContactEdit = { updatedAt: Timestamp } & Partial<Record<ContactField, string | null>>;

const fieldsIn = (edit: ContactEdit): ContactField[] =>
  CONTACT_FIELDS.filter((field) => edit[field] !== undefined);

const typed = (field: ContactField): Schema =>
  parsedText((text) => parseContactField(field, text)).nullable();

/** Each field merges by itself. The office's Clients page edits through this too. */
export function mergeContact(
  before: Client,
  edit: ContactEdit,
  context: Pick<MergeContext, 'arrivedAt'>,
  log: MergeLog,
): Client {
  const at = editTime(edit.updatedAt, context);
  return fieldsIn(edit).reduce((client, field) => {
    const standing = { value: client[field], at: client.contactEditedAt[field] ?? null };
    const winner = lastWrite(CONTACT_LABELS[field], standing, { value: edit[field] ?? null, at }, log);
    return {
      ...client,
      [field]: winner.value,
      contactEditedAt: { ...client.contactEditedAt, [field]: winner.at },
    };
  }, before);
}

export const contact: ChangeKind<UpsertOf<'client', ContactEdit & { jobId: string }>> = {
  matches: isUpsertOf('client'),
  schema: object({
    jobId: id,
    updatedAt: moment,
    contactName: typed('contactName'),
    phone: typed('phone'),
    email: typed('email'),
  }),
  protocol: () => 1,
  references: ({ entityId }) => ({ clientId: entityId }),
  office: false,
  problem: ({ client }, { entityId }) =>
    entityId === client.id ? undefined : "This is not the job's client.",
  merge: ({ client }, { entityId, payload }, context, log) =>
    entityId === client.id ? { client: mergeContact(client, payload, context, log) } : {},
  replaces: ({ entityId, payload }) => `client/${entityId}/${fieldsIn(payload).join()}`,
  describe: ({ payload }) => ({
    summary: fieldsIn(payload)
      .map((field) => `${CONTACT_LABELS[field]}: ${payload[field] ?? 'cleared'}`)
      .join('; '),
  }),
};
