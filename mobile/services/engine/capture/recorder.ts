import {
  applyChange,
  describeChange,
  isCompletion,
  isFinished,
  jobOpenedBy,
  readOp,
  replacedField,
  type Change,
  type JobState,
} from '@jobcard/domain';
import type { JobView } from '../../../types/phone';
import { keepFile, type CapturedFile } from '../files/keepFile';
import { Refusal } from '../refusal';
import { withoutCompletion, type Entry, type JobOutbox, type OpEntry } from '../storage/entries';
import type { Workspace } from '../workspace';

/** One job's outbox is one storage value, and Android cannot read back a value of 2 MB. */
const UNSENT_CHARACTERS_PER_JOB = 600_000;

export type PlannedChange = Change & Pick<OpEntry, 'timer'>;

/** What one save does to a job's outbox. All of it lands in a single write. */
export interface Plan {
  changes?: PlannedChange[];
  file?: CapturedFile & { summary: string };
  /** Takes entries out, or changes their state, before the changes are added. */
  revise?: (outbox: JobOutbox) => JobOutbox;
}

/** Returns nothing when there is nothing to save, as on the second tap of a double tap. */
export type Planner = (job: JobView) => Plan | undefined;

const isTooBig = (outbox: JobOutbox): boolean => JSON.stringify(outbox).length > UNSENT_CHARACTERS_PER_JOB;

/** What a save is checked against. A finished card that is editable has its completion withdrawn by that save. */
function stateBefore({ cardWithAdditions: card, client, editable }: JobView): JobState {
  return { card: editable && isFinished(card.status) ? { ...card, status: 'in_progress' } : card, client };
}

/** A newer edit of a field takes the place of the earlier one, unless the client has signed for that. */
function appended(earlier: OpEntry[], added: OpEntry[]): OpEntry[] {
  const fields = new Set(added.flatMap(({ op }) => replacedField(op) ?? []));
  if (fields.size === 0) return [...earlier, ...added];
  const signedUpTo = earlier.map(({ op }) => isCompletion(op)).lastIndexOf(true);
  return [
    ...earlier.filter(({ op }, at) => at <= signedUpTo || !fields.has(replacedField(op) ?? '')),
    ...added,
  ];
}

/** Turns a plan into ops and commits them. This is the only way that work enters the outbox. */
export class Recorder {
  private readonly idPrefix: string;
  private opCount = 0;

  constructor(
    readonly workspace: Workspace,
    private readonly onSaved: (cardIsOpen: boolean) => void,
  ) {
    // A prefix for the launch and a counter zip far smaller than a UUID for each op.
    this.idPrefix = workspace.ports.newId().replaceAll('-', '').slice(-14);
  }

  /** Saves an edit to a card that is open. It withdraws a completion that was stuck behind a failure. */
  edit(jobId: string, planner: Planner): Promise<void> {
    return this.save(jobId, (job) => this.asEdit(job, planner(job)));
  }

  /** Saves an edit, or on a finished card late work, which leaves its completion as it is. */
  add(jobId: string, planner: Planner): Promise<void> {
    return this.save(jobId, (job) => (job.canAdd ? planner(job) : this.asEdit(job, planner(job))));
  }

  /** Saves to a job in any state. */
  save(jobId: string, planner: Planner): Promise<void> {
    const { outbox, views } = this.workspace;
    return outbox.mutex.runExclusive(async () => {
      if (outbox.unreadable.has(jobId)) await outbox.reread();
      const job = views.job(jobId);
      if (!job) throw new Refusal('This job is no longer assigned to you.');
      if (job.unreadable)
        throw new Refusal("Not saved: this job's earlier changes cannot be read. See the outbox.");
      const plan = planner(job);
      if (plan) await this.commit(stateBefore(job), plan);
    });
  }

  /** Saves a change that brings a job into being, unless the phone has that job. */
  open(change: Change): Promise<void> {
    const { outbox, views, userId } = this.workspace;
    return outbox.mutex.runExclusive(async () => {
      const opened = jobOpenedBy(change, userId);
      if (opened && !views.job(opened.card.id)) await this.commit(opened, { changes: [change] });
    });
  }

  private asEdit(job: JobView, plan: Plan | undefined): Plan | undefined {
    if (!plan?.changes?.length) return undefined;
    if (!job.editable) {
      const removed = job.removed && !job.canAdd;
      throw new Refusal(
        removed ? 'The office has cancelled or reassigned this job.' : 'This card is closed.',
      );
    }
    const { revise = (outbox) => outbox } = plan;
    return {
      ...plan,
      revise: (outbox) => withoutCompletion(revise(outbox), this.workspace.cache.cursor.epoch),
    };
  }

  private async commit(
    state: JobState,
    { changes = [], file, revise = (outbox) => outbox }: Plan,
  ): Promise<void> {
    const { workspace } = this;
    const { outbox, faults, ports } = workspace;
    const jobId = state.card.id;
    const savedAt = workspace.clock.stamp();
    const entry = <T extends { summary: string }>(fields: T): T & Entry => ({
      ...fields,
      seq: ++outbox.lastSeq,
      savedAt,
    });
    const ops = this.opsFor(state, changes).map(entry);
    const files = file ? [entry({ ...(await keepFile(workspace, file)), summary: file.summary })] : [];

    // Worked out afresh for each try, since making room can take entries from this very job.
    const nextOutbox = (): JobOutbox => {
      const kept = revise(outbox.of(jobId));
      return {
        ops: appended(kept.ops, ops),
        files: [...kept.files.filter(({ id }) => id !== file?.id), ...files],
      };
    };
    try {
      if (ops.length > 0 && isTooBig(nextOutbox())) {
        await workspace.store(() => outbox.drop(jobId, workspace.isEvictable));
        if (isTooBig(nextOutbox())) throw new Refusal('This job has too many unsent changes. Sync first.');
      }
      await workspace.store(() => outbox.commit(jobId, nextOutbox()));
    } catch (error) {
      for (const { path } of files)
        await faults.attempt('Delete a file that was not saved', ports.files.remove(path));
      throw error;
    }
    this.onSaved(workspace.views.job(jobId)?.editable ?? false);
  }

  /** Refuses at capture whatever the server would refuse. */
  private opsFor(before: JobState, changes: PlannedChange[]): Pick<OpEntry, 'op' | 'summary' | 'timer'>[] {
    const { userId, views } = this.workspace;
    const { naming } = views;
    let state = before;
    return changes.map(({ timer, ...change }) => {
      const read = readOp({ id: `${this.idPrefix}-${++this.opCount}`, ...change });
      if (!read.ok) throw new Refusal(read.message);
      const op = read.value;
      const verdict = applyChange(state, op, { actor: 'capture', userId, findTemplate: naming.findTemplate });
      if (verdict.status === 'rejected') throw new Refusal(verdict.error.message);
      const summary = describeChange(op, state.card, naming);
      if (verdict.status === 'applied') state = verdict;
      return { op, summary, timer };
    });
  }
}
