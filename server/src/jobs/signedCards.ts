import {
  ownValue,
  signedRowIds,
  signedSummary,
  signOffIn,
  type JobCard,
  type SignedSummary,
  type Timestamp,
} from '@jobcard/domain';
import { inChunks } from '../db/chunks';
import type { CardRow, NewEvent, StoredEvent } from './history';
import { loadReferences } from './references';
import type { CompanyRead, JobDraft, UnitOfWork } from './unitOfWork';

/** What the client signed for, and the card as it stood when the completion was applied. */
export interface SignedCard {
  summary: SignedSummary;
  card: JobCard;
}

export async function loadSignedCard(
  { db, companyId }: CompanyRead,
  jobId: string,
): Promise<SignedCard | undefined> {
  const row = await db
    .selectFrom('signedCards')
    .select(['summary', 'card'])
    .where((signed) => signed.and({ companyId, jobId }))
    .executeTakeFirst();
  return row && { summary: JSON.parse(row.summary) as SignedSummary, card: JSON.parse(row.card) as JobCard };
}

/** The card with just the rows, answers and client that were signed for. */
export function cardAsSigned({ summary, card }: SignedCard): JobCard {
  const { id: jobId, assigneeId: userId } = card;
  const entries = new Map(card.timeEntries.map((entry) => [entry.id, entry]));
  const lines = new Map(card.jobProducts.map((line) => [line.id, line]));
  const { id: clientId, ...keptClient } = summary.client;
  return {
    ...card,
    clientId,
    keptClient,
    timeEntries: summary.timeEntries.map((entry) => ({ jobId, userId, ...entries.get(entry.id), ...entry })),
    jobProducts: summary.lines.map(({ id, quantity, unitPriceCents, ...keptName }) => {
      const { productId = null, storeId = null } = lines.get(id) ?? {};
      return { id, jobId, productId, storeId, quantity, unitPriceCents, keptName };
    }),
    templateIds: summary.forms.map((form) => form.templateId),
    templateVersions: Object.fromEntries(summary.forms.map((form) => [form.templateId, form.version])),
    formResponses: summary.forms.map(({ templateId, version: templateVersion, answers }) => {
      return { id: templateId, jobId, templateId, templateVersion, answers, answeredAt: {}, complete: true };
    }),
  };
}

// A completion of protocol 1 names only its rows. The rest is worked out from when things changed.

type RowEvent = Pick<NewEvent, 'kind' | 'userId' | 'row'>;

/** The entries of each job's history that hold a row: one that was removed, or whose values did not stand. */
export async function loadRowEvents(
  { db, companyId }: CompanyRead,
  jobIds: string[],
): Promise<Map<string, RowEvent[]>> {
  const events = new Map(jobIds.map((jobId): [string, RowEvent[]] => [jobId, []]));
  const entries = await inChunks(jobIds, (ids) =>
    db
      .selectFrom('history')
      .select(['jobId', 'kind', 'userId', 'event'])
      .where('companyId', '=', companyId)
      .where('jobId', 'in', ids)
      .where('event', 'like', '%,"row":{%')
      .limit(50_000)
      .execute(),
  );
  for (const { jobId, kind, userId, event } of entries)
    events.get(jobId)?.push({ kind, userId, row: (JSON.parse(event) as StoredEvent).row });
  return events;
}

/** The signed rows, with the values that their sender had. */
function signedRows(card: JobCard, ids: Set<string>, events: RowEvent[], senderId: string): Partial<JobCard> {
  const known = new Map<string, CardRow>();
  const take = (row: CardRow | undefined): void => void (row && ids.has(row.id) && known.set(row.id, row));
  [...card.timeEntries, ...card.jobProducts].forEach(take);
  for (const { kind, row } of events) if (kind !== 'lost' && !known.has(row?.id ?? '')) take(row);
  for (const { kind, userId, row } of events) if (kind === 'lost' && userId === senderId) take(row);
  const rows = [...known.values()];
  return {
    timeEntries: rows.filter((row) => 'start' in row),
    jobProducts: rows.filter((row) => 'quantity' in row),
  };
}

/** Leaves out answers that were on the server before the completion came, yet were given after it. */
function signedAnswers(card: JobCard, stored: JobCard, signedAt: Timestamp): JobCard['formResponses'] {
  return card.formResponses.map((response) => {
    const times = stored.formResponses.find(({ id }) => id === response.id)?.answeredAt ?? {};
    const given = Object.entries(response.answers).filter(
      ([key]) => (ownValue(times, key) ?? '') <= signedAt,
    );
    return { ...response, answers: Object.fromEntries(given) };
  });
}

const EARLIER_CLIENT = { id: '', name: 'the client that the job had before', address: '' };

/** What the completion that a job has just taken was signed for. */
export async function summaryOfCompletion(
  { scope, references, clientChanges, storedClients }: UnitOfWork,
  { completion, stored, events }: JobDraft,
  rowEvents: RowEvent[] = [],
): Promise<SignedSummary | undefined> {
  const signOff = completion && signOffIn(completion.op);
  if (!signOff || signOff.summary) return signOff?.summary;

  const signedAt = signOff.updatedAt > signOff.completedAt ? signOff.updatedAt : signOff.completedAt;
  const unseen = clientChanges
    .get(stored.card.id)
    ?.find(({ pulledAt }) => pulledAt === null || pulledAt > signedAt);
  const client = unseen ? (storedClients.get(unseen.previousId ?? '') ?? EARLIER_CLIENT) : completion.client;
  const card = {
    ...completion.card,
    ...signedRows(completion.card, signedRowIds(signOff), [...rowEvents, ...events], completion.userId),
    formResponses: signedAnswers(completion.card, stored.card, signedAt),
    clientId: client.id,
  };
  const isNamed = card.jobProducts.every(({ productId }) => !productId || references.findProduct(productId));
  const naming = isNamed ? references : await loadReferences(scope.db, scope.companyId, [card], []);
  return signedSummary({ card, client }, naming);
}
