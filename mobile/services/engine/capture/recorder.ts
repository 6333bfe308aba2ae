import {
  changeProblem,
  describeChange,
  isCompletion,
  merge,
  outgrowsLimit,
  readOp,
  TOO_MANY_ROWS,
  type Change,
  type Naming,
} from '@jobcard/domain';
import type { JobView } from '../../../types/phone';
import { keepFile, type CapturedFile } from '../files/keepFile';
import { Refusal } from '../refusal';
import { fieldWritten, withoutCompletion, type JobOutbox, type OpEntry } from '../storage/entries';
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

/** Turns a plan into ops and commits them. This is the only way that work enters the outbox. */
export class Recorder {
  private readonly idPrefix: string;
  private opCount = 0;

  constructor(
    readonly workspace: Workspace,
    private readonly onSaved: () => void,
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

  /** Saves the change that makes a job. */
  open(jobId: string, opening: () => Change): Promise<void> {
    return this.save(jobId, () => ({ changes: [opening()] }));
  }

  save(jobId: string, planner: Planner): Promise<void> {
    const { outbox, views } = this.workspace;
    return outbox.mutex.runExclusive(async () => {
      if (outbox.unreadable.has(jobId)) await outbox.reread();
      const job = views.job(jobId);
      if (!job) throw new Refusal('This job is no longer assigned to you.');
      if (job.unreadable)
        throw new Refusal("Not saved: this job's earlier changes cannot be read. See the outbox.");
      const plan = planner(job);
      if (!plan) return;
      await this.commit(job, plan);
      this.onSaved();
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
    job: JobView,
    { changes = [], file, revise = (outbox) => outbox }: Plan,
  ): Promise<void> {
    const { workspace } = this;
    const savedAt = workspace.clock.stamp();
    const entry = (summary: string): { seq: number; savedAt: string; summary: string } => ({
      seq: ++workspace.outbox.lastSeq,
      savedAt,
      summary,
    });
    const ops = this.opsFor(job, changes).map((planned) => ({ ...planned, ...entry(planned.summary) }));
    const files = file ? [{ ...(await keepFile(workspace, file)), ...entry(file.summary) }] : [];
    const fields = new Set(ops.flatMap(({ op }) => fieldWritten(op) ?? []));

    // Worked out afresh for each try, since making room can take entries from this very job.
    const nextOutbox = (): JobOutbox => {
      const kept = revise(workspace.outbox.of(job.id));
      // An addition never takes the place of something that was signed for.
      const signedUpTo = kept.ops.map(({ op }) => isCompletion(op)).lastIndexOf(true);
      const standing = kept.ops.filter(
        ({ op }, at) => at <= signedUpTo || !fields.has(fieldWritten(op) ?? ''),
      );
      return {
        ops: [...standing, ...ops],
        files: [...kept.files.filter(({ id }) => id !== file?.id), ...files],
      };
    };
    try {
      if (ops.length > 0 && isTooBig(nextOutbox())) {
        await workspace.store(() => workspace.outbox.drop(job.id, workspace.isEvictable));
        if (isTooBig(nextOutbox())) throw new Refusal('This job has too many unsent changes. Sync first.');
      }
      await workspace.store(() => workspace.outbox.commit(job.id, nextOutbox()));
    } catch (error) {
      for (const { path } of files)
        await workspace.faults.attempt(
          'Delete a file that was not saved',
          workspace.ports.files.remove(path),
        );
      throw error;
    }
  }

  /** Refuses at capture whatever the server would refuse. */
  private opsFor(job: JobView, changes: PlannedChange[]): Pick<OpEntry, 'op' | 'summary' | 'timer'>[] {
    const { userId, views, cache } = this.workspace;
    const { findTemplate } = views;
    const naming: Naming = { findTemplate, productName: (id) => cache.products.get(id)?.name };
    return changes.map(({ timer, ...change }) => {
      const read = readOp({ id: `${this.idPrefix}-${++this.opCount}`, ...change });
      if (!read.ok) throw new Refusal(read.message);
      const op = read.value;
      const problem = changeProblem(job, op, findTemplate);
      if (problem) throw new Refusal(problem);
      if (outgrowsLimit(job.card, merge(job, op, { userId, findTemplate }).card))
        throw new Refusal(TOO_MANY_ROWS);
      return { op, timer, summary: describeChange(op, job.card, naming) };
    });
  }
}
