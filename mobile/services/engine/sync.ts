import { MINUTE } from '@jobcard/domain';
import { needsClockCheck } from './capture/clockCheck';
import { asFailure, SessionEnded, type SyncFailure } from './network/failure';
import type { SyncContext } from './phases/context';
import { pull } from './phases/pull';
import { push } from './phases/push';
import { tidy } from './phases/tidy';
import { upload } from './phases/upload';

export interface SyncResult {
  /** The first thing that went wrong, if anything did. */
  failure?: SyncFailure;
  pulled: boolean;
  /** The pull learned something that calls for another sync at once. */
  again: boolean;
}

type Phase = (result: SyncResult) => Promise<void>;

/** A phase that fails holds up the later ones only when the server is out of reach, or has asked for a rest. */
async function runPhases({ workspace }: SyncContext, phases: Phase[]): Promise<SyncResult> {
  const result: SyncResult = { pulled: false, again: false };
  try {
    for (const phase of phases) {
      try {
        await phase(result);
      } catch (error) {
        if (error instanceof SessionEnded) throw error;
        const failure = asFailure(error);
        if (failure.kind === 'offline' || failure.details.retryAfter) return { ...result, failure };
        result.failure ??= failure;
      }
    }
    return result;
  } finally {
    await tidy(workspace);
  }
}

const pullPhase =
  (context: SyncContext, isWanted: (result: SyncResult) => boolean = () => true): Phase =>
  async (result) => {
    if (!isWanted(result)) return;
    result.again = await pull(context);
    result.pulled = true;
  };

/** The retry of a broken upload spends its few seconds of signal on the file, with a pull only once a minute. */
function isPullDue({ resumingUpload, workspace: { cache, clock } }: SyncContext): boolean {
  const { lastSyncAt } = cache.cursor;
  return !resumingUpload || lastSyncAt === null || clock.now() - Date.parse(lastSyncAt) >= MINUTE;
}

const uploadPhase =
  (context: SyncContext, isSaveWaiting: () => boolean): Phase =>
  async ({ again, failure }) => {
    context.resumingUpload = false;
    try {
      if (!again) await upload(context, isSaveWaiting);
    } catch (error) {
      context.resumingUpload = !failure && asFailure(error).unanswered && !isSaveWaiting();
      throw error;
    }
  };

/** The protocol. Rejects only with `SessionEnded`. */
export function sync(context: SyncContext, isSaveWaiting: () => boolean): Promise<SyncResult> {
  const { workspace, phoneReporter } = context;
  const { outbox, catalogueReady } = workspace;
  return runPhases(context, [
    // At a start, the jobs are drawn before a backlog is zipped.
    () => catalogueReady,
    () => outbox.mutex.runExclusive(() => outbox.reread()),
    pullPhase(context, () => needsClockCheck(workspace)),
    () => push(context),
    pullPhase(context, () => isPullDue(context)),
    uploadPhase(context, isSaveWaiting),
    // The office must hear that nothing waits any more, before the phone is pocketed.
    pullPhase(
      context,
      ({ failure, again }) => !failure && !again && !isSaveWaiting() && phoneReporter.hasNews,
    ),
  ]);
}

/** The cheap way to find out, during a back-off, whether the server can be reached again. */
export const pullOnly = (context: SyncContext): Promise<SyncResult> =>
  runPhases(context, [pullPhase(context)]);
