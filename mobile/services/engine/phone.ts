import { statusAt, type Tokens } from '@jobcard/domain';
import { Mutex } from 'async-mutex';
import { lruMemoize } from 'reselect';
import type { Capture, Drafts } from '../../types/capture';
import type { Account, PhoneView, SessionView, SignedOutReason } from '../../types/phone';
import { createCapture } from './capture/capture';
import type { FaultLog } from './faults/faultLog';
import { createLocalBilling, type LocalBilling } from './localBilling';
import { createHttp } from './network/http';
import { fetchInstallationId } from './installation';
import { normaliseServerUrl, requestSession } from './network/signIn';
import type { Ports } from './ports';
import { Refusal } from './refusal';
import { Session } from './session';
import { AccountStore, type StoredAccount } from './storage/accountStore';
import { ownerOf } from './storage/owners';
import { PhoneStorage } from './storage/phoneStorage';
import { EMPTY_VIEW } from './views/emptyView';
import type { Workspace } from './workspace';
import { Workspaces } from './workspaces';

type SignedOutView = Extract<SessionView, { phase: 'signed_out' }>;

const signedOut = (
  reason: SignedOutReason,
  stored?: StoredAccount,
  workspace?: Workspace,
): SignedOutView => ({
  phase: 'signed_out',
  reason,
  last: stored?.account ?? null,
  keptChanges: workspace?.views.listing().waiting ?? 0,
  unsent: [],
});

const NO_DRAFTS = {};

const hasSameParts = (a: PhoneView, b: PhoneView): boolean =>
  (Object.keys(a) as (keyof PhoneView)[]).every((part) => a[part] === b[part]);

/** The engine as the app sees it: who is signed in, what to show, and what can be done. */
export class Phone {
  readonly capture: Capture = createCapture(
    () => this.signedIn().recorder,
    () => statusAt(this.signedIn().stored.account.company, this.now()),
  );
  readonly drafts: Drafts = {
    get: (key) => this.session?.workspace.drafts.get(key),
    set: async (key, value) => this.signedIn().workspace.drafts.set(key, value),
  };
  readonly billing: LocalBilling = createLocalBilling({
    subscription: () => this.signedIn().stored.account.company,
    keep: async (subscription) =>
      this.signedIn().keepCompany({ ...this.signedIn().stored.account.company, ...subscription }),
    now: () => this.now(),
    sync: () => this.syncNow(),
  });
  readonly faults: FaultLog;

  private readonly storage: PhoneStorage;
  private readonly accounts: AccountStore;
  private readonly workspaces: Workspaces;
  private readonly listeners = new Set<() => void>();
  /** Opening, signing in and signing out never overlap. */
  private readonly transitions = new Mutex();
  private readonly closed = new AbortController();
  private readonly signedInView = lruMemoize((account: Account): SessionView => ({
    phase: 'signed_in',
    account,
  }));
  private readonly stableView = lruMemoize((view: PhoneView) => view, hasSameParts);
  private session: Session | undefined;
  private withoutSession: SessionView = { phase: 'opening' };

  constructor(private readonly ports: Ports) {
    this.storage = new PhoneStorage(ports, this.notify);
    this.faults = this.storage.faults;
    this.accounts = new AccountStore(this.storage.root, ports.secrets);
    this.workspaces = new Workspaces(ports, this.storage, this.notify);
  }

  readonly view = (): PhoneView => {
    const { session } = this;
    const faults = this.faults.list();
    if (!session)
      return this.stableView({ ...EMPTY_VIEW, session: this.withoutSession, drafts: NO_DRAFTS, faults });
    const { views, drafts } = session.workspace;
    return this.stableView({
      session: this.signedInView(session.stored.account),
      jobs: views.listing().jobs,
      catalogue: views.catalogue(),
      sync: session.view(),
      drafts: drafts.all,
      faults,
    });
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads storage and starts syncing. It does nothing more once it has succeeded. */
  open(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      if (this.session || this.withoutSession.phase === 'signed_out') return;
      if (!(await this.faults.attempt('Open storage', this.resume())))
        this.show({ phase: 'unreadable', reason: 'for_now' });
      void this.faults.flush();
    });
  }

  async signIn(typed: { serverUrl: string; email: string; password: string }): Promise<void> {
    const serverUrl = normaliseServerUrl(typed.serverUrl);
    const {
      user,
      company,
      installationId = null,
      accessToken,
      refreshToken,
    } = await requestSession(createHttp(serverUrl, this.ports, this.closed.signal), typed);
    await this.transitions.runExclusive(async () => {
      await this.end('signed_out');
      const admitted = this.admit(
        { serverUrl, installationId, user, company, logoUri: null },
        { accessToken, refreshToken },
      );
      if (!(await this.faults.attempt('Store the sign-in', admitted))) {
        throw new Refusal("The phone's storage cannot be used just now. Nothing was changed; try again.");
      }
    });
  }

  signOut(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      const account = this.session?.stored.account;
      if (!account) return;
      const tokens = await this.accounts.readTokens(account).catch(() => null);
      await this.end('signed_out');
      const http = createHttp(account.serverUrl, this.ports, this.closed.signal);
      if (tokens)
        void this.faults.attempt(
          'Sign out on the server',
          http.post('/auth/logout', { refreshToken: tokens.refreshToken }),
        );
    });
  }

  /** Resolves when the attempt has ended, however it went. */
  async syncNow(): Promise<void> {
    await this.session?.scheduler.now();
    await this.transitions.waitForUnlock();
  }

  async setPhotosOnWifiOnly(on: boolean): Promise<void> {
    await this.signedIn().workspace.photoPolicy.setWifiOnly(on);
    void this.syncNow();
  }

  /** Sends the photos that wait for Wi-Fi, over any connection. */
  sendPhotosNow(): Promise<void> {
    this.session?.workspace.photoPolicy.sendNow();
    return this.syncNow();
  }

  /** The corrected time. */
  now(): number {
    return this.session?.workspace.clock.now() ?? this.ports.clock.now();
  }

  close(): Promise<void> {
    this.closed.abort();
    return this.transitions.runExclusive(() => this.session?.close());
  }

  private signedIn(): Session {
    if (!this.session) throw new Refusal('Sign in first.');
    return this.session;
  }

  private async resume(): Promise<void> {
    const keys = await this.storage.listKeys();
    const reading = await this.accounts.read();
    if (reading.unreadable === 'damaged') return this.showSignedOut(signedOut('session_ended'));
    if (reading.unreadable) return this.show({ phase: 'unreadable', reason: reading.unreadable });
    const stored = reading.value;
    if (!stored) return this.showSignedOut(signedOut('signed_out'));
    const [workspace, hasTokens] = await Promise.all([
      this.workspaces.open(ownerOf(stored.account), keys),
      // A locked phone cannot say whether it has tokens, and capture goes on meanwhile.
      this.accounts.readTokens(stored.account).then(Boolean, () => true),
      this.faults.attempt('Store the account', this.accounts.keepOwner(stored.account)),
    ]);
    if (stored.signedOut === null && hasTokens) this.begin(workspace, stored, keys);
    else
      await this.showSignedOut(signedOut(stored.signedOut ?? 'session_ended', stored, workspace), workspace);
  }

  private async admit(signIn: Omit<Account, 'home'>, tokens: Tokens): Promise<void> {
    const keys = await this.storage.listKeys();
    const account = await this.workspaces.place(signIn, keys);
    const stored = { account, logoFrom: null, signedOut: null };
    const workspace = await this.workspaces.open(ownerOf(account), keys);
    await this.accounts.writeTokens(account, tokens);
    // On a full phone the session lasts only for this launch, which still lets its waiting work go.
    await this.faults.attempt(
      'Store the account',
      workspace.outbox.mutex.runExclusive(() => workspace.store(() => this.accounts.write(stored))),
    );
    this.begin(workspace, stored, keys);
  }

  private begin(workspace: Workspace, stored: StoredAccount, keys: readonly string[]): void {
    if (this.closed.signal.aborted) return;
    const session: Session = new Session(workspace, stored, this.accounts, (reason) => {
      void this.during(session, () => this.end(reason));
    });
    this.session = session;
    workspace.loadRest(keys);
    session.scheduler.start();
    this.notify();
    const check = (): Promise<void> =>
      this.during(session, () => this.workspaces.checkCopies(keys, workspace));
    void this.faults.attempt('Check the second copies', workspace.catalogueReady.then(check));
    void this.faults.attempt(
      'Find earlier work',
      session.firstPull.then(() => this.afterFirstPull(session)),
    );
  }

  /** Finishes, with what only the server can tell, the filing of work that an earlier sign-in left. */
  private async afterFirstPull(session: Session): Promise<void> {
    await this.during(session, async () => {
      const { workspace, stored } = session;
      if (await this.workspaces.gatherInto(workspace, stored.account)) session.scheduler.afterSave();
    });
    if (session.stored.account.installationId) return;
    const installationId = await fetchInstallationId(session.api.http);
    if (installationId && this.session === session) await session.keepAccount({ installationId });
  }

  /** Runs work between transitions, unless the session has ended by then. */
  private during(session: Session, work: () => Promise<void>): Promise<void> {
    const isLive = (): boolean => this.session === session && !this.closed.signal.aborted;
    return this.transitions.runExclusive(() => (isLive() ? work() : undefined));
  }

  private async end(reason: SignedOutReason): Promise<void> {
    const { session } = this;
    if (!session) return;
    this.session = undefined;
    this.show(signedOut(reason, session.stored, session.workspace));
    await session.close();
    await this.faults.attempt('Clear the tokens', this.accounts.clearTokens());
    // A launch on a locked phone cannot see that the tokens have gone, and a full phone can still remove a value.
    if (
      !(await this.faults.attempt(
        'Store the sign-out',
        this.accounts.write({ ...session.stored, signedOut: reason }),
      ))
    )
      await this.faults.attempt('Forget the account', this.accounts.forget());
    await this.showSignedOut(signedOut(reason, session.stored, session.workspace), session.workspace);
  }

  private async showSignedOut(view: SignedOutView, loaded?: Workspace): Promise<void> {
    const counted = this.workspaces.unsentWork(loaded).then((unsent) => this.show({ ...view, unsent }));
    if (!(await this.faults.attempt('Count unsent work', counted))) this.show(view);
  }

  private show(view: SessionView): void {
    this.withoutSession = view;
    this.notify();
  }

  private readonly notify = (): void => this.listeners.forEach((listener) => listener());
}

export const createPhone = (ports: Ports): Phone => new Phone(ports);
