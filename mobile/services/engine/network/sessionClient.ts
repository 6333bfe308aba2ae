import { HOUR } from '@jobcard/domain';
import type { AxiosInstance } from 'axios';
import type { Account } from '../../../types/phone';
import type { AccountStore } from '../storage/accountStore';
import type { Workspace } from '../workspace';
import { authorised } from './authorise';
import { withBytesUsed } from './dataUse';
import { createHttp } from './http';

/** Only a hint: a token that lasts longer is renewed early, and one that ends sooner is renewed at its 401. */
const TOKEN_LIKELY_LASTS = HOUR;

/** The client for one sign-in. It keeps the tokens, and counts the data that it uses. */
export function sessionClient(
  { ports, cache, clock, faults }: Workspace,
  accounts: AccountStore,
  account: Account,
  closed: AbortSignal,
): AxiosInstance {
  const meter = (bytes: number): void => {
    cache.cursor = { ...cache.cursor, dataUse: withBytesUsed(cache.cursor.dataUse, clock.now(), bytes) };
  };
  let renewedAt = 0;
  return authorised(() => createHttp(account.serverUrl, ports, closed, meter), {
    read: () => accounts.readTokens(account),
    write(tokens) {
      renewedAt = clock.now();
      return faults.attempt('Store the tokens', accounts.writeTokens(account, tokens));
    },
    hasExpired() {
      const { lastSyncAt } = cache.cursor;
      return (
        lastSyncAt !== null && clock.now() - Math.max(Date.parse(lastSyncAt), renewedAt) > TOKEN_LIKELY_LASTS
      );
    },
  });
}
