import axios, { type AxiosAdapter } from 'axios';
import { gunzipSync, strFromU8 } from 'fflate';

/**
 * XMLHttpRequest, since Expo's `fetch` can neither send a file from disk nor report an upload's progress.
 *
 * React Native takes `Content-Encoding: gzip` as a request to zip a text body itself. Given bytes, Android
 * drops the header and the server cannot read them. So a zipped body is handed over as its text.
 */
export const transport: AxiosAdapter = (config) => {
  const zipped = config.headers.get('Content-Encoding') === 'gzip';
  const data: unknown = zipped
    ? strFromU8(gunzipSync(new Uint8Array(config.data as ArrayBuffer)))
    : config.data;
  return axios.getAdapter('xhr')({ ...config, data });
};
