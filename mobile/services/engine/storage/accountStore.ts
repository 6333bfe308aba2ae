import type { Tokens } from '@jobcard/domain';
import type { Account, SignedOutReason } from '../../../types/phone';
import type { Ports } from '../ports';
import { NamespacedStore, type Reading } from './namespacedStore';

export interface StoredAccount {
  account: Account;
  /** The `logoUrl` that the account's `logoUri` was fetched from. */
  logoFrom: string | null;
  /** Null while signed in. */
  signedOut: SignedOutReason | null;
}

/** Storage belongs to one user on one server. */
export const ownerOf = ({ serverUrl, user }: Account): string =>
  `${encodeURIComponent(serverUrl)}/${user.id}`;

/** The account that is, or last was, signed in, and its tokens. */
export class AccountStore {
  readonly root: NamespacedStore;

  constructor(private readonly ports: Ports) {
    this.root = new NamespacedStore(ports.storage, 'jobcard/');
  }

  async read(storageKeys: readonly string[]): Promise<Reading<StoredAccount | null>> {
    if (!this.root.keysIn(storageKeys).includes('account')) return { value: null };
    return this.root.read<StoredAccount>(
      'account',
      ({ account }) => !!account.user.id && !!account.company.id,
    );
  }

  write(stored: StoredAccount): Promise<void> {
    return this.root.write('account', stored);
  }

  /** Forgets who was signed in. Their work stays, and their next sign-in finds it. */
  forget(): Promise<void> {
    return this.root.remove('account');
  }

  /** Null if the phone has none for this account. Rejects while secure storage is locked. */
  async readTokens(account: Account): Promise<Tokens | null> {
    const [owner, accessToken, refreshToken] = (await this.ports.secrets.read())?.split(' ') ?? [];
    return owner === ownerOf(account) && accessToken && refreshToken ? { accessToken, refreshToken } : null;
  }

  /** They are stored with their owner, so that nobody's work is ever sent as somebody else. */
  writeTokens(account: Account, { accessToken, refreshToken }: Tokens): Promise<void> {
    return this.ports.secrets.write([ownerOf(account), accessToken, refreshToken].join(' '));
  }

  clearTokens(): Promise<void> {
    return this.ports.secrets.clear();
  }
}
