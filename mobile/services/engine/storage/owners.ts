import type { Account } from '../../../types/phone';
import type { MirroredStore } from './mirroredStore';

/** Names one user's storage for one installation. It never changes, wherever the server moves. */
export interface WorkspaceId {
  home: string;
  userId: string;
}

/** Whose a workspace is. Format 1 did not store this, so any part may be unknown. */
export interface Owner extends WorkspaceId {
  fullName: string | null;
  email: string | null;
  serverUrl: string | null;
  companyId: string | null;
  installationId: string | null;
}

export const prefixOf = ({ home, userId }: WorkspaceId): string => `${encodeURIComponent(home)}/${userId}`;

export const ownerOf = ({ home, user, serverUrl, company, installationId }: Account): Owner => ({
  home,
  userId: user.id,
  fullName: user.fullName,
  email: user.email,
  serverUrl,
  companyId: company.id,
  installationId,
});

/** Whether a stored workspace is that of the same user on the same installation. */
export function isSameOwner(stored: Owner, signedIn: Owner): boolean {
  const isSameCompany = stored.companyId === signedIn.companyId;
  // A user whom a restored backup lacks is invited again, and gets a new id.
  if (stored.userId !== signedIn.userId && !(isSameCompany && stored.email === signedIn.email)) return false;
  if (stored.installationId && signedIn.installationId)
    return stored.installationId === signedIn.installationId;
  // Release 0.1.0 names no installation. A script can choose a user's id, but only a server makes a company's.
  return isSameCompany || (stored.installationId === null && stored.serverUrl === signedIn.serverUrl);
}

/** The workspaces that have any of these keys. */
export function workspaceIdsIn(root: MirroredStore, keys: readonly string[]): WorkspaceId[] {
  const prefixes = new Set(root.plain.keysIn(keys).flatMap((key) => /^[^/]+\/[^/]+(?=\/)/.exec(key) ?? []));
  return [...prefixes].map((prefix) => {
    const [home = '', userId = ''] = prefix.split('/');
    return { home: decodeURIComponent(home), userId };
  });
}

/** Rejects if it cannot be read just now, since a guess could hide work or send it to the wrong server. */
export async function readOwner(root: MirroredStore, id: WorkspaceId): Promise<Owner> {
  const reading = await root.within(prefixOf(id)).read<Owner>('owner', ({ userId }) => userId === id.userId);
  if (!reading.unreadable && reading.value) return reading.value;
  if (reading.unreadable === 'for_now') throw new Error("A workspace's owner could not be read.");
  const serverUrl = !reading.unreadable && id.home.includes('://') ? id.home : null;
  return {
    home: id.home,
    userId: id.userId,
    fullName: null,
    email: null,
    serverUrl,
    companyId: null,
    installationId: null,
  };
}

export const writeOwner = (root: MirroredStore, owner: Owner): Promise<void> =>
  root.within(prefixOf(owner)).write('owner', owner);
