import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR } from '@jobcard/domain';
// @ts-expect-error It ships no types.
import forge from 'node-forge';

export interface SampleCertificate {
  /** For a client to trust. */
  ca: string;
  /** The server's settings. */
  files: { TLS_CERT: string; TLS_KEY: string };
}

/** A self-signed certificate for 127.0.0.1, good for an hour. */
export function writeCertificate(folder: string): SampleCertificate {
  const pem = { type: 'pkcs1', format: 'pem' } as const;
  const keys = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: pem,
    privateKeyEncoding: pem,
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Test server' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(keys.publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + HOUR);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(forge.pki.privateKeyFromPem(keys.privateKey), forge.md.sha256.create());

  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const ca = forge.pki.certificateToPem(certificate);
  writeFileSync(files.TLS_CERT, ca);
  writeFileSync(files.TLS_KEY, keys.privateKey);
  return { ca, files };
}
