import type { FetchArgs } from '@reduxjs/toolkit/query';
import { api } from './api';

// An image or a link cannot send the token, so the file is fetched and handed over as an object URL.
const fileRequest = (url: string): FetchArgs => ({
  url,
  responseHandler: async (response) =>
    response.ok ? URL.createObjectURL(await response.blob()) : response.json(),
});

export const { useImageQuery, useFetchFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    image: build.query<string, string>({
      query: (remoteKey) => fileRequest(`/media/${remoteKey}`),
      async onCacheEntryAdded(_remoteKey, { cacheDataLoaded, cacheEntryRemoved }) {
        const loaded = await cacheDataLoaded.catch(() => undefined);
        await cacheEntryRemoved;
        if (loaded) URL.revokeObjectURL(loaded.data);
      },
    }),
    fetchFile: build.mutation<string, string>({ query: fileRequest }),
  }),
});
