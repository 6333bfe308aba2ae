import { LIMITS, referencesOf, type OutboxOp } from '@jobcard/domain';

/** How much a job's held work makes each view of it load and replay. */
export interface HeldLoad {
  ops: number;
  bytes: number;
  formVersions: ReadonlySet<string>;
}

export const NOTHING_HELD: HeldLoad = { ops: 0, bytes: 0, formVersions: new Set() };

export function loadWith({ ops, bytes, formVersions }: HeldLoad, op: OutboxOp): HeldLoad {
  const named = referencesOf(op).forms?.map(({ id, version }) => `${id}/${version}`);
  return {
    ops: ops + 1,
    bytes: bytes + JSON.stringify(op).length,
    formVersions: named ? new Set([...formVersions, ...named]) : formVersions,
  };
}

export function heldLoadProblem({ ops, bytes, formVersions }: HeldLoad): string | undefined {
  const { heldOpsPerJob, heldBytesPerJob, answeredFormsPerJob } = LIMITS;
  if (ops <= heldOpsPerJob && bytes <= heldBytesPerJob && formVersions.size <= answeredFormsPerJob)
    return undefined;
  const most = `${heldOpsPerJob} changes (${heldBytesPerJob / 1e6} MB, on ${answeredFormsPerJob} forms)`;
  return `At most ${most} to one job can wait for review. Ask the office to review it, then retry.`;
}
