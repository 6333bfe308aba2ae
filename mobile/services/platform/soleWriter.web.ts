/** A reload holds the lock for a moment longer, which is not worth a message. */
const PATIENCE_MS = 1_000;

/** Resolves once no other tab is using the storage. This tab then holds it until it closes. */
export function becomeSoleWriter(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = navigator.locks.request('jobcard-writer', () => {
      clearTimeout(timer);
      resolve();
      return new Promise<never>(() => undefined);
    });
    const timer = setTimeout(onWaiting, PATIENCE_MS);
    request.catch(reject);
  });
}
