import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { MOST_WAITING_BYTES, WaitingBodies } from './waitingBodies';

test("one company's waiting bodies are limited, and count no longer once their turn has come", async () => {
  const bodies = new WaitingBodies();
  const chunk = Buffer.alloc(MOST_WAITING_BYTES / 64);
  const request = { routeOptions: { bodyLimit: chunk.length }, headers: {} };
  const hold = (caller, wait = async () => {}) => bodies.hold(caller, request, Readable.from([chunk]), wait);
  const turns = [];
  const waiting = Array.from({ length: 64 }, () =>
    hold('busy', () => new Promise((turn) => turns.push(turn))),
  );
  await expect.poll(() => turns.length).toBe(64);

  await expect(hold('busy')).rejects.toMatchObject({
    statusCode: 429,
    message: expect.stringContaining('256 MB'),
  });
  expect(await hold('other')).toHaveLength(1);
  turns[0]();
  await waiting[0];
  expect(await hold('busy')).toHaveLength(1);
});
