import {
  applyChange,
  jobOpenedBy,
  UNNUMBERED,
  type Client,
  type OpenedJob,
  type OutboxOp,
  type ReviewFlag,
  type User,
} from '@jobcard/domain';
import { loadClients } from '../clients/clients';
import { inChunks, insertAll } from '../db/chunks';
import { lastRestoreAt } from '../db/epoch';
import { clientRow } from '../db/schema/clients';
import type { Bit } from '../db/schema/parts';
import type { CompanyWrite } from '../db/write';
import { addPastAssignee, clientsSeenBy } from './assignees';
import { loadClientChanges } from './clientChanges';
import { raiseFlags } from './flags';
import { addJobs } from './newJobs';
import { markRecovered, predatesRestore, RECOVERED } from './recovered';
import { addMissingRecords } from './recoveredRecords';
import type { UnitOfWork } from './unitOfWork';

// The one road for a job that starts on a phone: a call-out, or a job that a restored backup lacks.

/**
 * Gives each new job its client's id. A stored client is used only if the sender could already see it.
 * Any other is made from what was typed, and stays off the list until a manager keeps it.
 */
async function placeClients(
  write: CompanyWrite,
  user: User,
  jobs: OpenedJob[],
): Promise<Map<string, string>> {
  const { db, companyId, at } = write;
  const sentIds = jobs.map(({ client }) => client.id);
  const stored = new Map((await loadClients(db, companyId, sentIds)).map((client) => [client.id, client]));
  const seen = await clientsSeenBy(db, user, [...stored.keys()]);
  const placed = new Map<string, string>();
  const added: Client[] = [];
  for (const { client, recovered } of jobs) {
    if (placed.has(client.id)) continue;
    const known = stored.get(client.id);
    // A backup may lack the very job through which the sender saw this client.
    const isTheirs =
      seen.has(client.id) ||
      (recovered && (known?.name === client.name || known?.address === client.address));
    const id = known && !isTheirs ? write.newId() : client.id;
    if (!isTheirs) added.push({ ...client, id, updatedAt: at, deleted: true });
    placed.set(client.id, id);
  }
  await insertAll(
    db,
    'clients',
    added.map((client) => clientRow(write, client)),
  );
  return placed;
}

/** Records the client that the phone has for each job as an earlier one, so that its edits and signature find them. */
function addEarlierClients(
  { db, companyId, changedAt }: CompanyWrite,
  jobs: OpenedJob[],
  sameClient: Bit,
): Promise<void> {
  const changes = jobs.map(({ card, client }) => {
    return {
      companyId,
      jobId: card.id,
      changedAt,
      previousId: client.id,
      sameClient,
      pulledAt: card.scheduledAt,
    };
  });
  return insertAll(db, 'clientChanges', changes);
}

async function addOpenedJobs(
  write: CompanyWrite,
  jobs: OpenedJob[],
  clientIds: Map<string, string>,
): Promise<void> {
  const forms = await inChunks(new Set(jobs.flatMap(({ card }) => card.templateIds)), (ids) =>
    write.db
      .selectFrom('templates')
      .select('id')
      .distinct()
      .where('companyId', '=', write.companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const formIds = new Set(forms.map(({ id }) => id));
  await addJobs(
    write,
    jobs.map(({ card }) => ({
      ...card,
      clientId: clientIds.get(card.clientId) ?? card.clientId,
      scheduledAt: card.scheduledAt > write.at ? write.at : card.scheduledAt,
      templateIds: card.templateIds.filter((id) => formIds.has(id)),
    })),
  );
}

function callOutFlag({ recovered }: OpenedJob, { fullName }: User): ReviewFlag {
  const message =
    recovered && recovered.number !== UNNUMBERED
      ? `The backup lacks this job, which was ${recovered.number}. It comes from ${fullName}'s phone.`
      : `${fullName} opened this call-out on the phone.`;
  return { kind: 'call_out', message };
}

/**
 * Stores the jobs that a batch opens, so that its other ops find them.
 * Gives the step that puts them under review, for the batch's unit of work.
 */
export async function openCallOuts(
  write: CompanyWrite,
  user: User,
  ops: OutboxOp[],
): Promise<(unit: UnitOfWork) => void> {
  const { db, companyId } = write;
  const context = { actor: 'push', userId: user.id, findTemplate: () => undefined } as const;
  const sent = ops.flatMap((op) => {
    const job = jobOpenedBy(op, user.id);
    return job && applyChange(job, op, context).status === 'applied' ? { ...job, op } : [];
  });
  if (sent.length === 0) return () => undefined;

  const restoredAt = await lastRestoreAt(db);
  // A phone's word on what the server once had counts only if the server has been restored.
  const opened = sent.map((job) => (restoredAt === null ? { ...job, recovered: undefined } : job));
  const lackedRecords = await addMissingRecords(
    write,
    opened.flatMap(({ recovered }) => recovered ?? []),
  );
  const rows = await inChunks(new Set(opened.map(({ card }) => card.id)), (ids) =>
    db
      .selectFrom('jobs')
      .select(['id', 'assigneeId', 'clientId', 'restoredAt'])
      .where('companyId', '=', companyId)
      .where('id', 'in', ids)
      .execute(),
  );
  const existing = new Map(rows.map((row) => [row.id, row]));
  const clientChanges = await loadClientChanges(write, [...existing.keys()]);
  const added = new Map<string, (typeof opened)[number]>();
  const withOtherClient = new Map<string, OpenedJob>();
  for (const job of opened) {
    const row = existing.get(job.card.id);
    if (!row && !added.has(job.card.id)) added.set(job.card.id, job);
    if (!job.recovered || !row?.restoredAt) continue;
    // The office may have changed the job after the backup. As a past assignee, the sender's work is held.
    if (row.assigneeId !== user.id) await addPastAssignee(write, row.id, user.id);
    const knownIds = [row.clientId, ...(clientChanges.get(row.id) ?? []).map(({ previousId }) => previousId)];
    if (!knownIds.includes(job.client.id)) withOtherClient.set(row.id, job);
  }
  const clientIds = await placeClients(write, user, [...added.values(), ...withOtherClient.values()]);
  const keepsClientId = ({ client }: OpenedJob): boolean => clientIds.get(client.id) === client.id;
  await addOpenedJobs(write, [...added.values()], clientIds);
  await addEarlierClients(
    write,
    [...added.values()].filter((job) => !keepsClientId(job)),
    1,
  );
  await addEarlierClients(write, [...withOtherClient.values()].filter(keepsClientId), 0);
  const isRecovered = ({ recovered, op }: (typeof opened)[number]): boolean =>
    recovered !== undefined || predatesRestore(op, restoredAt);
  await markRecovered(
    write,
    [...added.values()].filter(isRecovered).map(({ card }) => card.id),
    restoredAt,
  );

  return ({ jobs }) => {
    for (const one of opened) {
      const job = jobs.get(one.card.id);
      if (job && added.get(one.card.id) === one) {
        job.events.push({ kind: 'created', userId: user.id, summary: 'Job opened on the phone', op: one.op });
        raiseFlags(job, [callOutFlag(one, user), ...(isRecovered(one) ? [RECOVERED] : [])]);
      } else if (job?.card.assigneeId === user.id && one.recovered) {
        if (lackedRecords(one.recovered)) raiseFlags(job, [RECOVERED], user.id);
        // Another phone, which knew less of the job, may have brought it back first.
        const { description: detail } = one.card;
        if (job.row.restoredAt && detail !== job.card.description)
          job.events.push({
            kind: 'lost',
            userId: user.id,
            summary: 'Description on this phone, not kept',
            detail,
          });
      }
    }
  };
}
