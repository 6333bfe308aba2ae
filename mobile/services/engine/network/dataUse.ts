import { localDate, toTimestamp } from '@jobcard/domain';
import type { AxiosResponse } from 'axios';
import { deflateSync, strToU8 } from 'fflate';

/** HTTP/2's headers, TLS records and TCP/IP packets around a small request and its reply. */
const OVERHEAD_BYTES = 350;
const SAMPLE_CHARACTERS = 16_000;

/** A phone's HTTP stack zips and unzips without saying to what size, so it is judged from a sample. */
function zippedBytes(text: string): number {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  return sample === '' ? 0 : Math.round((deflateSync(strToU8(sample)).length * text.length) / sample.length);
}

function bodyBytes(body: unknown, zipped: boolean): number | undefined {
  if (typeof body === 'string') return zipped ? zippedBytes(body) : body.length;
  return body instanceof ArrayBuffer || ArrayBuffer.isView(body) ? body.byteLength : undefined;
}

/** About what an answered request took of the phone's data. A form's size is known only from its progress. */
export function bytesUsed({ config, headers, data }: AxiosResponse<unknown>, uploaded: number): number {
  const sent = bodyBytes(config.data, config.headers.has('Content-Encoding'));
  // Android drops the length of a reply that it has unzipped.
  const received = Number(headers['content-length']) || bodyBytes(data, true);
  return OVERHEAD_BYTES + (sent ?? uploaded) + (received ?? 0);
}

export interface DataUse {
  month: string;
  bytes: number;
}

const monthOf = (time: number): string => localDate(toTimestamp(time)).slice(0, 'YYYY-MM'.length);

export const usedInMonthOf = (time: number, use: DataUse | undefined): number =>
  use?.month === monthOf(time) ? use.bytes : 0;

export const withBytesUsed = (use: DataUse | undefined, time: number, bytes: number): DataUse => ({
  month: monthOf(time),
  bytes: usedInMonthOf(time, use) + bytes,
});
