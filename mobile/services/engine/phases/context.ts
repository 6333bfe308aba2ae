import type { Company } from '@jobcard/domain';
import type { Api } from '../network/api';
import type { Pace } from '../network/pace';
import type { PhoneReporter } from '../network/phoneReport';
import type { Workspace } from '../workspace';
import type { Page } from './leanPages';

/** What the phases of a sync work with. It lasts for a session. */
export interface SyncContext {
  workspace: Workspace;
  api: Api;
  phoneReporter: PhoneReporter;
  batchPace: Pace;
  pagePace: Pace;
  /** Halved while the server refuses whole batches, to find the op at fault. */
  opsPerBatch: number;
  /** The pull's first page, when the last batch brought it. */
  pageFromPush?: Page;
  /** The last sync ended with an upload breaking off, and nothing has since been pushed or asked for. */
  resumingUpload?: boolean;
  company(): Company;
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
