import type { DocumentStorage } from '../engine/ports';

const FOLDER = '/jobcard-copies/';

let opened: Cache | undefined;
const cache = async (): Promise<Cache> => (opened ??= await caches.open('jobcard-copies'));

/** Cache Storage is kept apart from IndexedDB, which a browser deletes when it finds it corrupt. */
export const documents: DocumentStorage = {
  list: async () => (await (await cache()).keys()).map(({ url }) => url.slice(url.lastIndexOf('/') + 1)),
  read: async (name) => (await (await cache()).match(FOLDER + name))?.text() ?? null,
  write: async (name, text) => (await cache()).put(FOLDER + name, new Response(text)),
  remove: async (name) => void (await (await cache()).delete(FOLDER + name)),
};
