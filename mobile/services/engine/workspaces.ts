import type { Account, UnsentWork } from '../../types/phone';
import { addRecoveryOps } from './capture/recovery';
import type { Ports } from './ports';
import {
  isSameOwner,
  ownerOf,
  prefixOf,
  readOwner,
  workspaceIdsIn,
  type Owner,
  type WorkspaceId,
} from './storage/owners';
import type { PhoneStorage } from './storage/phoneStorage';
import { Workspace } from './workspace';

/** For a workspace whose company is not known. A company's first store has an id that its server made. */
const sharesStore = (a: Workspace, b: Workspace): boolean =>
  a.cache.stores.values().some(({ id }) => b.cache.stores.get(id));

/** Finds and opens the workspaces of all the phone's users. */
export class Workspaces {
  constructor(
    private readonly ports: Ports,
    private readonly storage: PhoneStorage,
    private readonly onChange: () => void,
  ) {}

  async open(id: WorkspaceId, keys: readonly string[]): Promise<Workspace> {
    const workspace = new Workspace(this.ports, this.storage, id, this.onChange);
    await workspace.load(keys);
    return workspace;
  }

  /** Gives a new sign-in the home of the work that its user already has here, from whichever address. */
  async place(signIn: Omit<Account, 'home'>, keys: readonly string[]): Promise<Account> {
    const account = { ...signIn, home: signIn.installationId ?? signIn.company.id };
    const owners = await this.owners(keys, ({ userId }) => userId === signIn.user.id);
    const own = owners.filter((owner) => isSameOwner(owner, ownerOf(account)));
    const { home } = own.find(({ serverUrl }) => serverUrl === signIn.serverUrl) ?? own[0] ?? account;
    return { ...account, home };
  }

  /**
   * Moves in the user's work from their other workspaces, and says whether there was any. Release 0.1.0 began
   * one at each address, and a user who is invited again after a restore gets another.
   */
  async gatherInto(workspace: Workspace, account: Account, keys: readonly string[]): Promise<boolean> {
    let found = false;
    for (const owner of await this.owners(keys, (id) => prefixOf(id) !== prefixOf(workspace.id))) {
      const isSame = isSameOwner(owner, ownerOf(account));
      if (!isSame && (owner.companyId !== null || owner.userId !== account.user.id)) continue;
      const other = await this.open(owner, keys);
      if (!isSame && !sharesStore(other, workspace)) continue;
      found ||= other.outbox.jobs.size > 0;
      if (other.cache.cursor.epoch !== workspace.cache.cursor.epoch) await addRecoveryOps(other);
      await workspace.takeWorkFrom(other);
    }
    return found;
  }

  /** `loaded` is not read again, since it may hold results that a full phone could not store. */
  async unsentWork(loaded?: Workspace): Promise<UnsentWork[]> {
    const keys = await this.storage.listKeys();
    const unsent: UnsentWork[] = [];
    for (const owner of await this.owners(keys, () => true)) {
      const isLoaded = loaded && prefixOf(loaded.id) === prefixOf(owner);
      const { views, outbox } = isLoaded ? loaded : await this.open(owner, keys);
      const changes = views.listing().waiting + outbox.unreadable.size;
      if (changes > 0) unsent.push({ fullName: owner.fullName, serverUrl: owner.serverUrl, changes });
    }
    return unsent;
  }

  /** Mends each side from the other, also for users who are not signed in. */
  async checkCopies(keys: readonly string[], inUse: Workspace): Promise<void> {
    for (const owner of await this.owners(keys, (id) => prefixOf(id) !== prefixOf(inUse.id)))
      await this.open(owner, keys);
    await this.storage.root.mirror.checkCopies();
  }

  private owners(keys: readonly string[], isWanted: (id: WorkspaceId) => boolean): Promise<Owner[]> {
    const { root } = this.storage;
    return Promise.all(
      workspaceIdsIn(root, keys)
        .filter(isWanted)
        .map((id) => readOwner(root, id)),
    );
  }
}
