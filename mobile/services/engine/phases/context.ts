import type { Company } from '@jobcard/domain';
import type { Api } from '../network/api';
import type { Workspace } from '../workspace';

/** What the phases of a sync work with. It lasts for a session. */
export interface SyncContext {
  workspace: Workspace;
  api: Api;
  /** The most ops to put in a batch. It shrinks when batches fail and grows back when they pass. */
  batchSize: number;
  /** The unsettled entries that had a receipt when the pull under way began. */
  awaitingPull: Set<string>;
  report: {
    /** The server has answered, and confirmed this many ops or files. */
    reached(confirmed: number): void;
    /** Part of a long transfer has arrived for good, so a failure is worth retrying at once. */
    progressed(): void;
    uploading(file: { id: string; fraction: number } | null): void;
    company(company: Company): void;
  };
}
