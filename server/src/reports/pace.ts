import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MILLISECONDS = 4;

export type Pause = () => Promise<void>;

/** Long work awaits this between its steps, so that phones are answered meanwhile. */
export function pacer(): Pause {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MILLISECONDS) return;
    await nextTurn();
    sliceStart = performance.now();
  };
}

/** `items.map(transform)` for a long list. */
export async function pacedMap<Item, Result>(
  items: Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const pause = pacer();
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    await pause();
  }
  return results;
}
