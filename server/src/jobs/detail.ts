import {
  billFor,
  formsOn,
  merge,
  type HeldOp,
  type HistoryEntry,
  type JobDetail,
  type JobEvent,
  type JobState,
  type Naming,
} from '@jobcard/domain';
import { loadCompany } from '../accounts/company';
import { loadClients } from '../clients/clients';
import { inChunks } from '../db/chunks';
import { cardOf } from '../db/schema/jobs';
import type { Database } from '../db/tables';
import { errors } from '../http/errors';
import type { StoredEvent } from './history';
import { describeOp } from './opEvents';
import { loadReferences } from './references';
import { loadHeldOps, loadJobRows, type SentOp } from './unitOfWork';

type ShowEvent = (by: Pick<JobEvent, 'userId' | 'at'>, event: StoredEvent) => JobEvent;

/** Each op is put in words against the card as the earlier ones would leave it. */
function showHeld(held: SentOp[], start: JobState, naming: Naming, show: ShowEvent): HeldOp[] {
  let state = start;
  return held.map((sent) => {
    const shown = { ...sent.op, ...show(sent, describeOp(sent.op, state.card, naming)) };
    state = merge(state, sent.op, { userId: sent.userId, findTemplate: naming.findTemplate });
    return shown;
  });
}

async function loadUserNames(
  db: Database,
  companyId: string,
  ids: string[],
): Promise<(id: string) => string> {
  const users = await inChunks(new Set(ids), (chunk) =>
    db
      .selectFrom('users')
      .select(['id', 'fullName'])
      .where('companyId', '=', companyId)
      .where('id', 'in', chunk)
      .execute(),
  );
  const names = new Map(users.map(({ id, fullName }) => [id, fullName]));
  return (id) => names.get(id) ?? '';
}

/** Call it inside `readTogether` or a write, so that the card, its held ops and its `reviewVersion` agree. */
export async function loadJobDetail(db: Database, companyId: string, jobId: string): Promise<JobDetail> {
  const [row] = await loadJobRows(db, companyId, [jobId]);
  const [client] = await loadClients(db, companyId, row ? [row.clientId] : []);
  if (!row || !client) throw errors.notFound('job');
  const card = cardOf(row);
  const ofJob = { companyId, jobId };
  const held = await loadHeldOps(db, companyId, jobId);
  const flags = await db
    .selectFrom('reviewFlags')
    .select(['kind', 'message'])
    .where((flag) => flag.and(ofJob))
    .orderBy('changedAt')
    .orderBy('position')
    .execute();
  const history = await db
    .selectFrom('history')
    .select(['kind', 'userId', 'at', 'event'])
    .where((entry) => entry.and(ofJob))
    .orderBy('changedAt')
    .orderBy('position')
    .execute();
  const files = await db
    .selectFrom('files')
    .select('id')
    .where((file) => file.and(ofJob))
    .execute();
  const references = await loadReferences(
    db,
    companyId,
    [card],
    held.map(({ op }) => op),
  );
  const people = [...card.timeEntries, ...held, ...history].map(({ userId }) => userId);
  const nameOf = await loadUserNames(db, companyId, [card.assigneeId, ...people]);
  const rates = card.rates ?? (await loadCompany(db, companyId, 0));

  const show: ShowEvent = ({ userId, at }, { summary, detail, fileId }) => ({
    userId,
    userName: nameOf(userId),
    at,
    summary,
    detail: detail ?? null,
    imageKey: files.find((file) => file.id === fileId)?.id ?? null,
  });
  return {
    ...card,
    client,
    assigneeName: nameOf(card.assigneeId),
    timeEntries: card.timeEntries.map((entry) => ({ ...entry, userName: nameOf(entry.userId) })),
    jobProducts: card.jobProducts.map((line) => {
      const { sku = '', name = '', unit = '' } = references.products.get(line.productId) ?? {};
      return { ...line, sku, name, unit, storeName: references.storeNames.get(line.storeId) ?? '' };
    }),
    templates: formsOn(card, references.findTemplate).map((form) => form.template),
    needsReview: row.needsReview === 1,
    reviewVersion: row.reviewVersion,
    heldOps: showHeld(held, { card, client }, references, show),
    flags,
    history: history.map((entry): HistoryEntry & Pick<StoredEvent, 'row'> => {
      const event = JSON.parse(entry.event) as StoredEvent;
      return { kind: entry.kind, ...show(entry, event), op: event.op ?? null, row: event.row };
    }),
    totals: billFor(card, rates).totals,
  };
}
