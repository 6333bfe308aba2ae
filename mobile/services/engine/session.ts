import { LIMITS, type Company } from '@jobcard/domain';
import { Mutex } from 'async-mutex';
import type { AxiosInstance } from 'axios';
import { lruMemoize } from 'reselect';
import type { Account, SignedOutReason, SyncProblem, SyncProgress, SyncView } from '../../types/phone';
import { Recorder } from './capture/recorder';
import { Api } from './network/api';
import { usedInMonthOf } from './network/dataUse';
import { asFailure, SessionEnded } from './network/failure';
import { Pace } from './network/pace';
import { PhoneReporter } from './network/phoneReport';
import { sessionClient } from './network/sessionClient';
import { BATCH_SIZES } from './phases/batches';
import type { SyncContext } from './phases/context';
import { PAGE_SIZES } from './phases/leanPages';
import { Scheduler, type SyncKind } from './scheduler';
import type { AccountStore, StoredAccount } from './storage/accountStore';
import { isConfirmed } from './storage/entries';
import { pullOnly, sync, type SyncResult } from './sync';
import type { Workspace } from './workspace';

const isSameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** One sign-in: the user's workspace, and the syncing of it. */
export class Session {
  readonly recorder: Recorder;
  readonly scheduler: Scheduler;
  readonly api: Api;
  private onPulled = (): void => undefined;
  /** Resolves when this session has first pulled. */
  readonly firstPull = new Promise<void>((resolve) => (this.onPulled = resolve));
  private readonly closed = new AbortController();
  private readonly context: SyncContext;
  private readonly accountWrites = new Mutex();
  private readonly logoFetches = new Mutex();
  private readonly stableView = lruMemoize((view: SyncView) => view, isSameJson);
  private running = false;
  private confirmed = 0;
  private uploading: SyncProgress['uploading'] = null;
  private problem: SyncProblem | null = null;

  constructor(
    readonly workspace: Workspace,
    public stored: StoredAccount,
    private readonly accounts: AccountStore,
    private readonly onRefused: (reason: SignedOutReason) => void,
  ) {
    const { ports, views } = workspace;
    const newClient = (): AxiosInstance =>
      sessionClient(workspace, accounts, stored.account, this.closed.signal);
    this.api = new Api(newClient, ports.transportZips);
    const [batchPace, pagePace] = [new Pace(ports.clock, BATCH_SIZES), new Pace(ports.clock, PAGE_SIZES)];
    this.scheduler = new Scheduler(ports, {
      attempt: (kind) => this.attempt(kind),
      reconnected: () => {
        for (const pace of [batchPace, pagePace]) pace.reconnected();
        this.context.resumingUpload = false;
      },
    });
    this.recorder = new Recorder(workspace, (cardIsOpen) =>
      this.scheduler.afterSave({ canWait: cardIsOpen }),
    );
    this.context = {
      workspace,
      api: this.api,
      phoneReporter: new PhoneReporter((sending) => {
        const { waiting, failed } = views.listing();
        return { version: ports.appVersion, waiting: waiting - sending, failed };
      }),
      batchPace,
      pagePace,
      opsPerBatch: LIMITS.opsPerBatch,
      company: () => this.stored.account.company,
      awaitingPull: new Set(),
      report: {
        reached: (confirmed) => {
          this.confirmed += confirmed;
          if (confirmed > 0) this.scheduler.progressed();
          if (this.problem?.kind === 'offline') this.problem = null;
          workspace.changed();
        },
        progressed: () => this.scheduler.progressed(),
        uploading: (file) => {
          this.uploading = file;
          workspace.changed();
        },
        company: (company) => void this.keepCompany(company).then(() => this.fetchLogo()),
      },
    };
  }

  view(): SyncView {
    const { running, confirmed: done, uploading, problem } = this;
    const { cache, clock, views, photoPolicy } = this.workspace;
    const { waiting, failed } = views.listing();
    const total = done + waiting - failed;
    return this.stableView({
      ...{ running, problem, waiting, failed },
      progress: running && total > 0 ? { done, total, uploading } : null,
      lastSyncAt: cache.cursor.lastSyncAt,
      cacheDamaged: cache.damaged,
      dataUsed: usedInMonthOf(clock.now(), cache.cursor.dataUse),
      photosOnWifiOnly: photoPolicy.wifiOnly,
      photosAwaitingWifi: photoPolicy.wifiOnly ? this.photosAwaitingWifi() : 0,
    });
  }

  async keepCompany(company: Company): Promise<void> {
    if (!isSameJson(company, this.stored.account.company)) await this.keepAccount({ company });
  }

  /** Stops syncing, and resolves when nothing of this session can write any more. */
  async close(): Promise<void> {
    this.closed.abort();
    await this.scheduler.stop();
    await this.workspace.catalogueReady;
    for (const mutex of [this.logoFetches, this.accountWrites, this.workspace.outbox.mutex])
      await mutex.waitForUnlock();
  }

  async keepAccount(fields: Partial<Account>, logoFrom = this.stored.logoFrom): Promise<void> {
    this.stored = { ...this.stored, logoFrom, account: { ...this.stored.account, ...fields } };
    this.workspace.changed();
    await this.workspace.faults.attempt(
      'Store the account',
      this.accountWrites.runExclusive(() => this.accounts.write(this.stored)),
    );
  }

  private photosAwaitingWifi(): number {
    const { outbox, cache, photoPolicy } = this.workspace;
    return [...outbox.jobs.values()]
      .flatMap(({ files }) => files)
      .filter((file) => photoPolicy.holds(file) && !file.failure && !isConfirmed(file, cache.cursor.epoch))
      .length;
  }

  private async fetchLogo(): Promise<void> {
    const fetch = async (): Promise<void> => {
      const { logoUrl } = this.stored.account.company;
      if (logoUrl === this.stored.logoFrom || this.closed.signal.aborted) return;
      await this.keepAccount({ logoUri: logoUrl && (await this.context.api.image(logoUrl)) }, logoUrl);
    };
    await this.workspace.faults.attempt('Fetch the logo', this.logoFetches.runExclusive(fetch));
  }

  private async attempt(kind: SyncKind): Promise<SyncResult> {
    this.running = true;
    this.workspace.changed();
    let result: SyncResult;
    try {
      result = await (kind === 'pull'
        ? pullOnly(this.context)
        : sync(this.context, () => this.scheduler.wanted));
    } catch (error) {
      if (error instanceof SessionEnded) this.onRefused(error.reason);
      result = { failure: asFailure(error), pulled: false, again: false };
    }
    const { failure, again } = result;
    if (result.pulled) this.onPulled();
    if (failure && !failure.unanswered) this.workspace.faults.record('Sync', failure);
    // A pull that passes says nothing of why the push failed.
    if (failure || kind === 'full')
      this.problem = failure ? { kind: failure.kind, message: failure.message } : null;
    this.running = (again || this.scheduler.wanted) && !failure?.details.retryAfter;
    if (!this.running) this.confirmed = 0;
    this.workspace.changed();
    return result;
  }
}
