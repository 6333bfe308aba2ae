import { describe, expect, it } from 'vitest';
import { formatData, syncStatus } from './syncWords';

const idle = {
  running: false,
  progress: null,
  problem: null,
  waiting: 3,
  failed: 0,
  lastSyncAt: null,
  cacheDamaged: false,
};
const offline = { ...idle, problem: { kind: 'offline', message: '' } };
const progress = (done: number) => ({ done, total: 3, uploading: null });

describe('the strip', () => {
  it('says nothing while all is well', () => {
    expect(syncStatus(idle)).toBeNull();
  });

  it('says offline until something has got through', () => {
    expect(syncStatus({ ...offline, progress: progress(0) })?.text).toBe('Offline – 3 changes waiting');
    expect(syncStatus({ ...offline, progress: progress(1) })?.text).toBe('Syncing – 1 of 3 sent');
  });

  it('does not let being offline hide a failure', () => {
    expect(syncStatus({ ...offline, failed: 2 })?.detail).toBe('2 changes failed');
  });

  it("does not call the server's trouble being offline", () => {
    expect(syncStatus({ ...idle, problem: { kind: 'server', message: '' } })?.text).toBe(
      'Sync failed – 3 changes waiting',
    );
  });
});

it('gives data use in the units that data is sold in', () => {
  expect([0, 1, 999_000, 999_001, 12_340_000].map(formatData)).toEqual([
    'None',
    'About 1 kB',
    'About 999 kB',
    'About 1.0 MB',
    'About 12.3 MB',
  ]);
});
