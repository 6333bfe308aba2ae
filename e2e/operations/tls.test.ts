import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get as httpGet } from 'node:http';
import { request } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import forge from 'node-forge';
import { describe, expect, it } from 'vitest';
import { jobcard, newInstallation, serve, temporaryFolder } from './support/jobcard';

const SIGN_UP = JSON.stringify({
  companyName: 'Sample',
  fullName: 'Sample Admin',
  email: 'admin@example.com',
  password: 'sample-password',
});

function makeCertificate() {
  const pem = { type: 'pkcs1', format: 'pem' };
  const keys = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: pem,
    privateKeyEncoding: pem,
  });
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'Test server' }];
  certificate.publicKey = forge.pki.publicKeyFromPem(keys.publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(forge.pki.privateKeyFromPem(keys.privateKey), forge.md.sha256.create());

  const folder = temporaryFolder();
  const files = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  const ca = forge.pki.certificateToPem(certificate);
  writeFileSync(files.TLS_CERT, ca);
  writeFileSync(files.TLS_KEY, keys.privateKey);
  return { ca, files };
}

it('serves over TLS with a certificate and key, and answers nothing in the clear', async () => {
  const { ca, files } = makeCertificate();
  const { url } = await serve({ ...(await newInstallation()), ...files });
  expect(url).toMatch(/^https:/);

  const call = request(`${url}/auth/signup`, {
    ca,
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  const [reply] = await once(call.end(SIGN_UP), 'response');
  expect(await json(reply)).toMatchObject({ user: { email: 'admin@example.com' } });
  expect(reply.headers['strict-transport-security']).toContain('max-age=');

  const plain = httpGet(`${url.replace('https', 'http')}/health`);
  await expect(once(plain, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it("refuses to start on a key that is missing or is another certificate's", async () => {
  const settings = { ...(await newInstallation()), ...makeCertificate().files };
  const start = (TLS_KEY) => jobcard({ ...settings, TLS_KEY }, 'serve');
  expect(await start(`${settings.TLS_KEY}.gone`)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Cannot read the file in TLS_KEY'),
  });
  expect(await start(makeCertificate().files.TLS_KEY)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('a PEM certificate and its own key'),
  });
});

it('refuses to serve plain HTTP beyond loopback', async () => {
  const { code, stderr } = await jobcard({ ...(await newInstallation()), HOST: '0.0.0.0' }, 'serve');
  expect(code).toBe(1);
  expect(stderr).toMatch(/must be encrypted.*TLS_CERT.*TLS_PROXY.*INSECURE_DEV_HTTP/s);
});

describe('behind a declared proxy', () => {
  const signUpStatus = async (url, protocol) => {
    const headers = {
      'content-type': 'application/json',
      ...(protocol && { 'x-forwarded-proto': protocol }),
    };
    return (await fetch(`${url}/auth/signup`, { method: 'POST', headers, body: SIGN_UP })).status;
  };

  it('answers what the proxy received over TLS, and otherwise only its health check', async () => {
    const { url } = await serve({ ...(await newInstallation()), TLS_PROXY: '127.0.0.1' });
    expect(await signUpStatus(url, 'http')).toBe(426);
    expect(await signUpStatus(url)).toBe(426);
    expect(await signUpStatus(url, 'https')).toBe(200);
    expect((await fetch(`${url}/`)).status).toBe(426);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  it('does not believe a caller that is not the proxy', async () => {
    const { url } = await serve({ ...(await newInstallation()), TLS_PROXY: '127.0.0.2' });
    expect(await signUpStatus(url, 'https')).toBe(426);
  });
});
