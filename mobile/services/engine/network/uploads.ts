import {
  CHECKSUM_MISMATCH,
  isRecord,
  TUS_VERSION,
  UPLOAD_PART_TYPE,
  type UploadReply,
  type UploadStatus,
} from '@jobcard/domain';
import type { AxiosInstance } from 'axios';
import { SyncFailure } from './failure';
import { DEADLINE } from './http';
import { bodyOf, errorIn } from './replies';

/** Fits three seconds of a very weak signal. A file this small is sent without first asking what has arrived. */
const SMALLEST_PART = 8_000;
/** Under the 1 MB that nginx takes by default. */
const LARGEST_PART = 1_000_000;
/** A file is stuck once this many tries in a row have begun at the same byte. */
const STUCK_AFTER = 6;
/** Progress is reported as bytes enter the socket's buffer, which a weak signal is slow to empty. */
const UPLOAD_DEADLINE = 3 * DEADLINE;

const NOT_BEGUN: UploadStatus = { offset: 0, remoteKey: null };

interface OutgoingFile {
  jobId: string;
  id: string;
  mimeType: string;
  content: Uint8Array;
  checksum: string;
  onProgress(fraction: number): void;
}

const isUploadReply = (body: unknown): body is UploadReply =>
  isRecord(body) && typeof body.remoteKey === 'string';

const isStatus = (body: unknown): body is UploadStatus =>
  isRecord(body) && typeof body.offset === 'number' && (body.remoteKey === null || isUploadReply(body));

const metadataOf = ({ id, checksum, mimeType }: OutgoingFile): string =>
  `id ${btoa(id)},crc32 ${btoa(checksum)},filetype ${btoa(mimeType)}`;

/** The requests that carry files. The server keeps the offset, so a restart of the app loses no progress. */
export class Uploads {
  private partBytes = LARGEST_PART;
  /** For each unfinished file: where its last try began, and how many in a row began there. */
  private readonly tries = new Map<string, { offset: number; count: number }>();

  constructor(private readonly http: () => AxiosInstance) {}

  /** Zero while a file moves forward. Otherwise it rises with each try, so that stuck files take turns. */
  timesStuck(id: string): number {
    return Math.max(0, (this.tries.get(id)?.count ?? 0) - STUCK_AFTER);
  }

  async status(jobId: string, id: string): Promise<UploadStatus> {
    const response = await this.http().get<unknown>(`/jobs/${jobId}/photos/${id}`);
    return response.status === 404 && errorIn(response.data) ? NOT_BEGUN : bodyOf(response, isStatus);
  }

  /** Sends whatever the server still lacks. `onPart` is told how many bytes the server has, as each part leaves. */
  async resume(file: OutgoingFile, onPart: (offset: number) => void): Promise<void> {
    const { jobId, id, content } = file;
    let status = content.length > SMALLEST_PART ? await this.status(jobId, id) : NOT_BEGUN;
    while (status.remoteKey === null) {
      const { offset } = status;
      // A proxy that buffers requests passes on nothing of a broken one, so parts shrink until one fits.
      if (this.countTry(id, offset) > 1)
        this.partBytes = Math.max(
          SMALLEST_PART,
          Math.floor(Math.min(this.partBytes, content.length - offset) / 4),
        );
      onPart(offset);
      status = await this.sendPart(file, offset);
      this.partBytes = Math.min(LARGEST_PART, 2 * this.partBytes);
    }
    this.tries.delete(id);
  }

  /** The only kind of upload that a server of release 0.1.0 takes. */
  async sendWhole({ jobId, id, onProgress }: OutgoingFile, form: unknown): Promise<void> {
    this.countTry(id, 0);
    onProgress(0);
    const response = await this.http().post(`/jobs/${jobId}/photos`, form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_DEADLINE,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    bodyOf(response, isUploadReply);
    this.tries.delete(id);
  }

  private countTry(id: string, offset: number): number {
    const last = this.tries.get(id);
    const count = last?.offset === offset ? last.count + 1 : 1;
    this.tries.set(id, { offset, count });
    return count;
  }

  private async sendPart(file: OutgoingFile, offset: number): Promise<UploadStatus> {
    const { jobId, id, content, onProgress } = file;
    const isFirst = offset === 0;
    onProgress(offset / content.length);
    const response = await this.http().request<unknown>({
      method: isFirst ? 'post' : 'patch',
      url: isFirst ? `/jobs/${jobId}/photos` : `/jobs/${jobId}/photos/${id}`,
      headers: {
        'Tus-Resumable': TUS_VERSION,
        'Content-Type': UPLOAD_PART_TYPE,
        ...(isFirst
          ? { 'Upload-Length': content.length, 'Upload-Metadata': metadataOf(file) }
          : { 'Upload-Offset': offset }),
      },
      // A copy, since axios sends a view's whole buffer.
      data: new Uint8Array(content.subarray(offset, offset + this.partBytes)).buffer,
      timeout: UPLOAD_DEADLINE,
      onUploadProgress: ({ loaded }) => onProgress((offset + loaded) / content.length),
    });
    const error = errorIn(response.data);
    // The server has lost the earlier parts. Thrown without the status, since it is no verdict on the file.
    if (error && (error.code === CHECKSUM_MISMATCH || (!isFirst && [404, 409].includes(response.status))))
      throw new SyncFailure('server', error.message);
    return bodyOf(
      response,
      (body): body is UploadStatus => isStatus(body) && (body.offset > offset || body.remoteKey !== null),
    );
  }
}
