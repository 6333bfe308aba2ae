/** A reload holds the lock for a moment longer, which is not worth a message. */
const PATIENCE_MS = 1_000;

let granted: Promise<void> | undefined;

/** Resolves once no other tab is using the storage. This tab then holds it until it closes. */
export function becomeSoleWriter(onWaiting?: () => void): Promise<void> {
  granted ??= new Promise((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request('jobcard-writer', hold).catch(reject);
  });
  const timer = setTimeout(() => onWaiting?.(), PATIENCE_MS);
  return granted.finally(() => clearTimeout(timer));
}
