// What both ends of a resumable upload agree on. The requests follow the tus protocol.

export const TUS_VERSION = '1.0.0';
/** The content type of a body that is a part of a file. */
export const UPLOAD_PART_TYPE = 'application/offset+octet-stream';
/** The error code for bytes that do not add up to their checksum. The upload starts again. */
export const CHECKSUM_MISMATCH = 'checksum_mismatch';

export interface UploadStatus {
  /** How many bytes the server has. */
  offset: number;
  /** Null until the whole file is on the server's disk. */
  remoteKey: string | null;
}
