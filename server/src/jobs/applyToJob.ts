import {
  applyChange,
  isFinished,
  referencesOf,
  rejected,
  type Actor,
  type Change,
  type Verdict,
} from '@jobcard/domain';
import { clientMeant } from './clientChanges';
import { heldLoadProblem, loadWith } from './heldLoad';
import { eventsOf } from './opEvents';
import { isOwnedElsewhere, rowOf } from './rowOwners';
import { stateOf, type JobDraft, type SentOp, type UnitOfWork } from './unitOfWork';

/** Why a change names something that is not its job's or its company's. */
function referenceProblem(unit: UnitOfWork, change: Change): string | undefined {
  const row = rowOf(unit.scope.companyId, change);
  if (row && isOwnedElsewhere(row, unit.storedOwners.get(row.id) ?? unit.newOwners.get(row.id)))
    return 'This entry has the id of another one. Add it to the job again.';
  const { productId, storeId } = referencesOf(change);
  if (productId && !unit.references.findProduct(productId))
    return "This product is not in your company's catalogue.";
  if (storeId && !unit.references.storeNames.has(storeId)) return "This store is not one of your company's.";
  return undefined;
}

export function claimRow({ scope, storedOwners, newOwners }: UnitOfWork, change: Change): void {
  const row = rowOf(scope.companyId, change);
  if (row && !storedOwners.has(row.id)) newOwners.set(row.id, row);
}

/**
 * Puts a change on a job in memory, for a push, an Accept and the office's own edits alike.
 * A rejection leaves the unit of work as it was. `workerId` is whose time it is, where that is not its sender's.
 */
export function applyToJob(
  unit: UnitOfWork,
  job: JobDraft,
  sent: SentOp,
  actor: Actor,
  workerId = sent.userId,
): Verdict {
  const { op, userId, at } = sent;
  const problem = referenceProblem(unit, op);
  if (problem) return rejected('invalid_op', problem);

  const { references } = unit;
  // An edit reaches the client that it was typed for, even if the office has since given the job another.
  const named = referencesOf(op).clientId;
  const clientId = named && clientMeant(unit, job.card, named);
  const before = stateOf(unit, job, clientId);
  const change = clientId ? { ...op, entityId: clientId } : op;
  const recovered = job.flags.some(({ kind }) => kind === 'recovered');
  const context = { actor, userId: workerId, arrivedAt: at, held: job.held, recovered };
  const verdict = applyChange(before, change, { ...context, findTemplate: references.findTemplate });
  if (verdict.status === 'rejected') return verdict;

  if (verdict.status === 'held') {
    const load = loadWith(job.heldLoad, op);
    const tooMuch = heldLoadProblem(load);
    if (tooMuch) return rejected('too_much_held', tooMuch);
    job.held.push(sent);
    job.heldLoad = load;
  } else {
    const { card, client } = verdict;
    job.events.push(...eventsOf(sent, actor, before.card, verdict, references));
    if (client !== before.client) unit.editedClients.set(client.id, client);
    if (!isFinished(before.card.status) && isFinished(card.status))
      job.completion = { ...sent, card, client };
    job.card = card;
    job.changedBy = userId;
  }
  claimRow(unit, op);
  return verdict;
}
