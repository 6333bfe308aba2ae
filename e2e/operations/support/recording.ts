import { createHash } from 'node:crypto';
import { join } from 'node:path';
import type { OutboxOp } from '@jobcard/domain';
import { ROOT } from '../../../scripts/paths';
import type { Api } from '../../support/api';

/** A folder for each release: a backup that it made, and what it answered from that data. */
export const FIXTURES = join(ROOT, 'e2e/operations/fixtures');

export interface Recording {
  now: number;
  admin: { email: string; password: string };
  /** A phone that had signed in, sent these ops and pulled up to `since`. */
  phone: { refreshToken: string; ops: OutboxOp[]; since: string };
  /** What the admin was given, by path. */
  replies: Record<string, unknown>;
}

/** JSON as it is, and a file by its hash. */
export async function replyTo(api: Api, path: string): Promise<unknown> {
  const response = await api.send('GET', path);
  if (!response.ok) throw new Error(`GET ${path} answered ${response.status}.`);
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  return {
    sha256: createHash('sha256')
      .update(await response.bytes())
      .digest('hex'),
  };
}
