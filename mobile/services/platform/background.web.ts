/** A closed tab cannot sync. What a browser can do is keep the app, and its data, for opening offline. */
export async function prepareBackground(): Promise<void> {
  if (__DEV__) return;
  await Promise.all([navigator.serviceWorker.register('sw.js'), navigator.storage.persist()]);
}
