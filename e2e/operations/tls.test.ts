import { once } from 'node:events';
import { get as httpGet } from 'node:http';
import { connect } from 'node:http2';
import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { writeCertificate } from '../support/certificate';
import { jobcard, newInstallation, serve, temporaryFolder } from './support/jobcard';

const SIGN_UP = JSON.stringify({
  companyName: 'Sample',
  fullName: 'Sample Admin',
  email: 'admin@example.com',
  password: 'sample-password',
});

const makeCertificate = () => writeCertificate(temporaryFolder());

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
  expect(reply.headers['keep-alive']).toBe('timeout=600');

  const plain = httpGet(`${url.replace('https', 'http')}/health`);
  await expect(once(plain, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('speaks HTTP/2, and on a stop answers the request under way and cuts off one that never ends', async () => {
  const { ca, files } = makeCertificate();
  const server = await serve({ ...(await newInstallation()), ...files });
  async function beginSignUp() {
    const session = connect(server.url, { ca }).on('error', () => undefined);
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const stream = session.request({ ':method': 'POST', ':path': '/auth/signup', ...headers });
    await once(stream, 'continue');
    return stream;
  }
  const [finishing, stuck] = [await beginSignUp(), await beginSignUp()];
  stuck.on('error', () => undefined).resume();

  const stopped = server.stop();
  await once(finishing.session, 'goaway');
  expect(await json(finishing.end(SIGN_UP))).toMatchObject({ user: { email: 'admin@example.com' } });
  expect((await stopped).code).toBe(0);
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
