import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * A hook that lets requests through in order, one to each turn of the event loop. When a fleet reconnects,
 * its bodies then wait unread, replies leave as they are made, and other routes are answered in between.
 * Nothing is held while a request runs, so a slow phone delays nobody.
 */
export function turnstile(): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(() => nextTurn()));
}
