import type { Server } from 'node:net';
import { setImmediate as nextPass } from 'node:timers/promises';

/** Enough for another caller's request to be read and started. */
const IDLE_PASSES = 3;
/** The length of Node's backlog of connections. */
const MOST_PASSES = 511;

/**
 * Makes the pause between two requests of one caller. Node accepts one connection in each pass of its
 * event loop, so without idle passes a new caller would wait for a whole request per connection ahead of it.
 */
export function pauseForOthers(server: Server): () => Promise<void> {
  let accepted = 0;
  server.on('connection', () => accepted++);
  return async () => {
    for (let passes = 0, idle = 0; idle < IDLE_PASSES && passes < MOST_PASSES; passes++) {
      const before = accepted;
      await nextPass();
      idle = accepted === before ? idle + 1 : 0;
    }
  };
}
