import type { Tokens } from '@jobcard/domain';
import { Mutex } from 'async-mutex';
import type { Account, SessionView, SignedOutReason } from '../../types/phone';
import type { FaultLog } from './faults/faultLog';
import { fetchInstallationId } from './installation';
import { createHttp } from './network/http';
import { normaliseServerUrl, requestSession } from './network/signIn';
import type { Ports } from './ports';
import { Refusal } from './refusal';
import { Session } from './session';
import { AccountStore, type StoredAccount } from './storage/accountStore';
import { ownerOf } from './storage/owners';
import type { PhoneStorage } from './storage/phoneStorage';
import type { Workspace } from './workspace';
import { Workspaces } from './workspaces';

export interface Credentials {
  serverUrl: string;
  email: string;
  password: string;
}

/** Opens storage, and begins and ends sessions. */
export class Lifecycle {
  session: Session | undefined;
  withoutSession: SessionView = { phase: 'opening' };
  private readonly faults: FaultLog;
  private readonly accounts: AccountStore;
  private readonly workspaces: Workspaces;
  /** Opening, signing in and signing out never overlap. */
  private readonly transitions = new Mutex();
  private readonly closed = new AbortController();

  constructor(
    private readonly ports: Ports,
    private readonly storage: PhoneStorage,
    private readonly onChange: () => void,
  ) {
    this.faults = storage.faults;
    this.accounts = new AccountStore(storage.root, ports.secrets);
    this.workspaces = new Workspaces(ports, storage, onChange);
  }

  open(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      if (this.session || this.withoutSession.phase === 'signed_out') return;
      if (!(await this.faults.attempt('Open storage', this.resume())))
        this.show({ phase: 'unreadable', reason: 'for_now' });
      void this.faults.flush();
    });
  }

  async signIn(typed: Credentials): Promise<void> {
    const serverUrl = normaliseServerUrl(typed.serverUrl);
    const reply = await requestSession(createHttp(serverUrl, this.ports, this.closed.signal), typed);
    const { user, company, installationId = null } = reply;
    await this.transitions.runExclusive(async () => {
      await this.end('signed_out');
      const admitted = this.admit({ serverUrl, installationId, user, company, logoUri: null }, reply);
      if (!(await this.faults.attempt('Store the sign-in', admitted)))
        throw new Refusal("The phone's storage cannot be used just now. Nothing was changed; try again.");
    });
  }

  signOut(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      const account = this.session?.stored.account;
      if (!account) return;
      const tokens = await this.readTokens(account);
      await this.end('signed_out');
      if (!tokens) return;
      const http = createHttp(account.serverUrl, this.ports, this.closed.signal);
      const request = http.post('/auth/logout', { refreshToken: tokens.refreshToken });
      void this.faults.attempt('Sign out on the server', request);
    });
  }

  /** Resolves when no transition is under way. */
  settled(): Promise<void> {
    return this.transitions.waitForUnlock();
  }

  close(): Promise<void> {
    this.closed.abort();
    return this.transitions.runExclusive(() => this.session?.close());
  }

  private async resume(): Promise<void> {
    const keys = await this.storage.listKeys();
    const reading = await this.accounts.read();
    if (reading.unreadable === 'damaged') return this.showSignedOut('session_ended', null);
    if (reading.unreadable) return this.show({ phase: 'unreadable', reason: reading.unreadable });
    const stored = reading.value;
    if (!stored) return this.showSignedOut('signed_out', null);
    const [workspace, tokens] = await Promise.all([
      this.workspaces.open(ownerOf(stored.account), keys),
      this.readTokens(stored.account),
      this.faults.attempt('Store the account', this.accounts.keepOwner(stored.account)),
    ]);
    if (stored.signedOut === null && tokens !== null) this.begin(workspace, stored, keys);
    else await this.showSignedOut(stored.signedOut ?? 'session_ended', stored.account, workspace);
  }

  /** Undefined on a locked phone, which cannot say whether it has any. Capture goes on meanwhile. */
  private readTokens(account: Account): Promise<Tokens | null | undefined> {
    return this.accounts
      .readTokens(account)
      .catch((error: unknown) => void this.faults.record('Read the tokens', error));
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
    const { faults, workspaces } = this;
    const session: Session = new Session(workspace, stored, this.accounts, (reason) => {
      void this.during(session, () => this.end(reason));
    });
    this.session = session;
    workspace.loadRest(keys);
    session.scheduler.start();
    this.onChange();

    const after = (ready: Promise<void>, what: string, work: () => Promise<void>): void =>
      void ready.then(() => faults.attempt(what, this.during(session, work)));
    after(workspace.catalogueReady, 'Check the second copies', () => workspaces.checkCopies(keys, workspace));
    after(session.firstPull, 'Gather earlier work', async () => {
      if (await workspaces.gatherInto(workspace, stored.account, keys)) session.scheduler.afterSave();
    });
    if (!stored.account.installationId) void faults.attempt('Learn the installation', this.identify(session));
  }

  private async identify(session: Session): Promise<void> {
    await session.firstPull;
    const installationId = await fetchInstallationId(session.api.http);
    if (installationId) await this.during(session, () => session.keepAccount({ installationId }));
  }

  /** Runs work between transitions, unless the session has ended by then. */
  private during(session: Session, work: () => Promise<void>): Promise<void> {
    const isLive = (): boolean => this.session === session && !this.closed.signal.aborted;
    return this.transitions.runExclusive(() => (isLive() ? work() : undefined));
  }

  private async end(reason: SignedOutReason): Promise<void> {
    const { session, accounts, faults } = this;
    if (!session) return;
    this.session = undefined;
    this.show({ phase: 'signed_out', reason, last: session.stored.account, unsent: [] });
    await session.close();
    await faults.attempt('Clear the tokens', accounts.clearTokens());
    // A launch on a locked phone cannot see that the tokens have gone, and a full phone can still remove a value.
    if (
      !(await faults.attempt('Store the sign-out', accounts.write({ ...session.stored, signedOut: reason })))
    )
      await faults.attempt('Forget the account', accounts.forget());
    await this.showSignedOut(reason, session.stored.account, session.workspace);
  }

  private async showSignedOut(
    reason: SignedOutReason,
    last: Account | null,
    loaded?: Workspace,
  ): Promise<void> {
    const unsent = await this.workspaces.unsentWork(loaded).catch((error: unknown) => {
      this.faults.record('Count unsent work', error);
      return [];
    });
    this.show({ phase: 'signed_out', reason, last, unsent });
    await this.storage.root.mirror.checkCopies();
  }

  private show(view: SessionView): void {
    this.withoutSession = view;
    this.onChange();
  }
}
