import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { diskMedia } from './store';

let folder: string;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'jobcard-media-'));
  return () => rm(folder, { recursive: true });
});

test('a stored file is there for the next process, and one that was never stored is not', async () => {
  const media = diskMedia(join(folder, 'media'));
  await Promise.all([1, 2].map(() => media.put('company/job/a.jpg', Buffer.from('bytes'))));
  const later = diskMedia(join(folder, 'media'));
  expect(await later.get('company/job/a.jpg')).toEqual(Buffer.from('bytes'));
  expect(await later.get('company/job/b.jpg')).toBeUndefined();
  expect(await readdir(join(folder, 'media/company/job'))).toEqual(['a.jpg']);
});

test('a write that fails leaves no part of a file behind', async () => {
  await mkdir(join(folder, 'a.jpg'));
  await expect(diskMedia(folder).put('a.jpg', Buffer.from('bytes'))).rejects.toThrow();
  expect(await readdir(folder)).toEqual(['a.jpg']);
});

test('a key cannot lead out of the folder', async () => {
  await expect(diskMedia(join(folder, 'media')).put('../a.jpg', Buffer.from('bytes'))).rejects.toThrow(
    'media key',
  );
});
