import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { OperatorError, reasonOf } from '../cli/operatorError';

export interface Certificate {
  cert: Buffer;
  key: Buffer;
}

const readSetting = (name: string, file: string): Promise<Buffer> =>
  readFile(file).catch((error: unknown) => {
    throw new OperatorError(`Cannot read the file in ${name}: ${reasonOf(error)}`);
  });

export async function readCertificate(files: { cert: string; key: string }): Promise<Certificate> {
  const certificate = {
    cert: await readSetting('TLS_CERT', files.cert),
    key: await readSetting('TLS_KEY', files.key),
  };
  try {
    const leaf = new X509Certificate(certificate.cert);
    // OpenSSL accepts a key of another type than the certificate's, and then fails every handshake.
    if (!leaf.checkPrivateKey(createPrivateKey(certificate.key)))
      throw new Error('the key is not this certificate’s');
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must be a PEM certificate and its own key, with no passphrase (${reasonOf(error)}).`,
    );
  }
}
