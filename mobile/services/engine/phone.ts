import { statusAt } from '@jobcard/domain';
import { lruMemoize } from 'reselect';
import type { Capture, Drafts } from '../../types/capture';
import type { Account, PhoneView, SessionView } from '../../types/phone';
import { createCapture } from './capture/capture';
import type { FaultLog } from './faults/faultLog';
import { Lifecycle, type Credentials } from './lifecycle';
import { createLocalBilling, type LocalBilling } from './localBilling';
import type { Ports } from './ports';
import { Refusal } from './refusal';
import type { Session } from './session';
import { PhoneStorage } from './storage/phoneStorage';
import { EMPTY_VIEW } from './views/emptyView';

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
    get: (key) => this.lifecycle.session?.workspace.drafts.get(key),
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

  private readonly lifecycle: Lifecycle;
  private readonly listeners = new Set<() => void>();
  private readonly signedInView = lruMemoize((account: Account): SessionView => ({
    phase: 'signed_in',
    account,
  }));
  private readonly stableView = lruMemoize((view: PhoneView) => view, hasSameParts);

  constructor(private readonly ports: Ports) {
    const notify = (): void => this.listeners.forEach((listener) => listener());
    const storage = new PhoneStorage(ports, notify);
    this.faults = storage.faults;
    this.lifecycle = new Lifecycle(ports, storage, notify);
  }

  readonly view = (): PhoneView => {
    const { session, withoutSession } = this.lifecycle;
    const faults = this.faults.list();
    if (!session)
      return this.stableView({ ...EMPTY_VIEW, session: withoutSession, drafts: NO_DRAFTS, faults });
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
    return this.lifecycle.open();
  }

  signIn(typed: Credentials): Promise<void> {
    return this.lifecycle.signIn(typed);
  }

  signOut(): Promise<void> {
    return this.lifecycle.signOut();
  }

  /** Resolves when the attempt has ended, however it went. */
  async syncNow(): Promise<void> {
    await this.lifecycle.session?.scheduler.now();
    await this.lifecycle.settled();
  }

  async setPhotosOnWifiOnly(on: boolean): Promise<void> {
    await this.signedIn().workspace.photoPolicy.setWifiOnly(on);
    void this.syncNow();
  }

  /** Sends the photos that wait for Wi-Fi, over any connection. */
  sendPhotosNow(): Promise<void> {
    this.lifecycle.session?.workspace.photoPolicy.sendNow();
    return this.syncNow();
  }

  /** The corrected time. */
  now(): number {
    return this.lifecycle.session?.workspace.clock.now() ?? this.ports.clock.now();
  }

  close(): Promise<void> {
    return this.lifecycle.close();
  }

  private signedIn(): Session {
    const { session } = this.lifecycle;
    if (!session) throw new Refusal('Sign in first.');
    return session;
  }
}

export const createPhone = (ports: Ports): Phone => new Phone(ports);
