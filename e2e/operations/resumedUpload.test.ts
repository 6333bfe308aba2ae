import { randomUUID } from 'node:crypto';
import { connect, constants } from 'node:http2';
import { buffer, json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { UPLOAD_PART_TYPE } from '@jobcard/domain';
import { expect, it, onTestFinished } from 'vitest';
import { sampleJpeg } from '../sim/ports';
import { writeCertificate } from '../support/certificate';
import { setUpCompany } from '../support/company';
import { DATABASES, newInstallation, serve, temporaryFolder } from './support/jobcard';

it.each(DATABASES)(
  'resumes an upload over HTTP/2 after a reset stream and a killed server, on %s',
  async (kind) => {
    const settings = await newInstallation(kind);
    const plain = await serve(settings);
    const company = await setUpCompany(plain.url);
    const route = `/jobs/${(await company.addJob()).id}/photos`;
    await plain.stop();

    const { ca, files } = writeCertificate(temporaryFolder());
    const id = randomUUID();
    const photo = sampleJpeg(id, 300_000);
    let session;
    async function start() {
      const server = await serve({ ...settings, ...files });
      session = connect(server.url, { ca }).on('error', () => undefined);
      onTestFinished(session.destroy.bind(session, undefined));
      return server;
    }
    const authorization = `Bearer ${company.technician.accessToken}`;
    const call = (method, path, headers = {}) =>
      session
        .request({ ':method': method, ':path': path, authorization, ...headers })
        .on('error', () => undefined);
    const part = { 'tus-resumable': '1.0.0', 'content-type': UPLOAD_PART_TYPE };
    const from = (offset) => call('PATCH', `${route}/${id}`, { ...part, 'upload-offset': offset });
    const reaches = (offset) =>
      expect
        .poll(() => json(call('GET', `${route}/${id}`)), { timeout: 20_000 })
        .toEqual({ offset, remoteKey: null });

    const first = await start();
    const metadata = `id ${btoa(id)},crc32 ${btoa(crc32(photo).toString(16).padStart(8, '0'))}`;
    const begun = call('POST', route, {
      ...part,
      'upload-length': photo.length,
      'upload-metadata': metadata,
    });
    begun.write(photo.subarray(0, 70_001));
    await reaches(70_001);
    begun.close(constants.NGHTTP2_CANCEL);
    from(70_001).write(photo.subarray(70_001, 200_003));
    await reaches(200_003);
    expect((await first.stop('SIGKILL')).stderr).not.toContain('"level":"error"');

    await start();
    await reaches(200_003);
    expect(await json(from(200_003).end(photo.subarray(200_003)))).toMatchObject({ remoteKey: id });
    expect(photo.equals(await buffer(call('GET', `/media/${id}`)))).toBe(true);
  },
);
