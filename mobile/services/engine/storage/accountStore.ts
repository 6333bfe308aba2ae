import type { Tokens } from '@jobcard/domain';
import type { Account, SignedOutReason } from '../../../types/phone';
import type { SecretStorage } from '../ports';
import type { Reading } from './format';
import type { MirroredStore } from './mirroredStore';
import { ownerOf, prefixOf, readOwner, writeOwner } from './owners';

export interface StoredAccount {
  account: Account;
  /** The `logoUrl` that the account's `logoUri` was fetched from. */
  logoFrom: string | null;
  /** Null while signed in. */
  signedOut: SignedOutReason | null;
}

const tokenOwner = (account: Account): string => prefixOf(ownerOf(account));

/** The account that is, or last was, signed in, and its tokens. */
export class AccountStore {
  constructor(
    private readonly root: MirroredStore,
    private readonly secrets: SecretStorage,
  ) {}

  read(): Promise<Reading<StoredAccount | null>> {
    return this.root.read<StoredAccount>(
      'account',
      ({ account }) => !!account.home && !!account.user.id && !!account.company.id,
    );
  }

  async write(stored: StoredAccount): Promise<void> {
    await this.keepOwner(stored.account);
    await this.root.write('account', stored);
  }

  /** Notes whose the account's workspace is, which outlasts the next user's sign-in. */
  async keepOwner(account: Account): Promise<void> {
    const owner = ownerOf(account);
    if (JSON.stringify(await readOwner(this.root, owner)) !== JSON.stringify(owner))
      await writeOwner(this.root, owner);
  }

  /** Forgets who was signed in. Their work stays, and their next sign-in finds it. */
  forget(): Promise<void> {
    return this.root.remove('account');
  }

  /** Null if the phone has none for this account. Rejects while secure storage is locked. */
  async readTokens(account: Account): Promise<Tokens | null> {
    const [owner, accessToken, refreshToken] = (await this.secrets.read())?.split(' ') ?? [];
    return owner === tokenOwner(account) && accessToken && refreshToken
      ? { accessToken, refreshToken }
      : null;
  }

  /** They are stored with their owner, so that nobody's work is ever sent as somebody else. */
  writeTokens(account: Account, { accessToken, refreshToken }: Tokens): Promise<void> {
    return this.secrets.write([tokenOwner(account), accessToken, refreshToken].join(' '));
  }

  clearTokens(): Promise<void> {
    return this.secrets.clear();
  }
}
