import { File } from 'expo-file-system';
import { DeviceEventEmitter } from 'react-native';
import { answer, type Arrival } from './cannedServer';

// What React Native's NetworkingModule.kt and RCTNetworking.mm do with a request's body, read from their source.

const isZipped = (bytes: Buffer): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

function partOf(part, android: boolean): [string, Arrival['parts'][string]] {
  if ('string' in part) return [part.fieldName, { content: part.string }];
  const type = (android ? Object.fromEntries(part.headers) : part.headers)['content-type'];
  if (!part.uri) throw new Error('Unrecognized FormData part.');
  if (android && !type?.includes('/')) throw new Error('Binary FormData part needs a content-type header.');
  return [part.fieldName, { content: new File(part.uri).textSync(), type }];
}

/** The first request of a resumable upload, as the parts that a form would have had. */
function uploadParts(metadata: string, bytes: Buffer): Arrival['parts'] {
  const { id, filetype } = Object.fromEntries(metadata.split(',').map((pair) => pair.split(' ')));
  return { id: { content: atob(id) }, file: { content: bytes.toString(), type: atob(filetype) } };
}

function arrivalOf(url: string, headers, data, android: boolean): Arrival {
  const bytes = data.base64 ? Buffer.from(data.base64, 'base64') : Buffer.from(data.string ?? '');
  if (android && data.base64 && !headers['content-type'])
    throw new Error('Payload is set but no content-type header specified');
  if (headers['upload-metadata'])
    return { url, zipped: false, parts: uploadParts(headers['upload-metadata'], bytes) };
  // Android keeps Content-Encoding only for a text body, so zipped bytes arrive as noise.
  if (android && isZipped(bytes)) throw new Error('The server could not read the body.');
  const text = (isZipped(bytes) ? require('node:zlib').gunzipSync(bytes) : bytes).toString();
  return {
    url,
    zipped: headers['content-encoding'] === 'gzip',
    json: text ? JSON.parse(text) : undefined,
    parts: Object.fromEntries((data.formData ?? []).map((part) => partOf(part, android))),
  };
}

function deliver(id: number, arrive: () => Arrival): void {
  setTimeout(() => {
    try {
      const reply = JSON.stringify(answer(arrive()));
      DeviceEventEmitter.emit('didReceiveNetworkResponse', [
        id,
        200,
        { 'content-type': 'application/json' },
        '',
      ]);
      DeviceEventEmitter.emit('didReceiveNetworkData', [id, reply]);
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, '', false]);
    } catch (error) {
      DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, String(error), false]);
    }
  }, 10);
}

export const android = {
  sendRequest: (_method, url, id, headers, data) =>
    deliver(id, () => arrivalOf(url, Object.fromEntries(headers), data, true)),
  abortRequest() {},
};

let lastId = 0;
export const ios = {
  sendRequest({ url, headers, data }, onSent) {
    onSent(++lastId);
    deliver(lastId, () => arrivalOf(url, headers, data, false));
  },
  abortRequest() {},
};
