import { randomUUID } from 'node:crypto';
import { HOUR, toTimestamp } from '@jobcard/domain';
import { onTestFinished } from 'vitest';
import { createPhone, type Phone } from '../../../mobile/services/engine';
import type { Clock } from '../../../mobile/services/engine/ports';
import { createRandom, Device, VirtualClock, type Deliver } from '../../sim/ports';
import type { Person } from '../../support/company';
import { samplePhoto, sampleSignature } from '../../support/images';
import type { CardProof } from './cards';

const realClock: Clock = {
  now: Date.now,
  elapsed: () => performance.now(),
  after(milliseconds, run) {
    const timer = setTimeout(run, milliseconds);
    return () => clearTimeout(timer);
  },
};

const deliverTo =
  (origin: string): Deliver =>
  async ({ method, url, headers, body }) => {
    const reply = await fetch(origin + url, { method, headers, body: body && new Uint8Array(body) });
    return {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: Buffer.from(await reply.bytes()),
    };
  };

export interface RealPhone extends Phone {
  /** Captures what a `waitingCard` holds, with the first product and store. */
  doJob(jobId: string): Promise<CardProof>;
}

/** The app's own sync engine, on real time and a real connection, signed in and synced. */
export async function signedInPhone({ api, email, password }: Person): Promise<RealPhone> {
  const device = new Device(new VirtualClock(), createRandom(1), deliverTo(api.url));
  device.route = (request, deliver) => deliver(request).catch(() => null);
  const phone = createPhone({ ...device.launch(), clock: realClock });
  onTestFinished(() => phone.close());
  await phone.open();
  await phone.signIn({ serverUrl: api.url, email, password });
  await phone.syncNow();

  let end = Date.now();
  async function doJob(jobId: string): Promise<CardProof> {
    const { capture } = phone;
    const { products, stores } = phone.view().catalogue;
    const [[productId = ''], storeId] = [[...products.keys()], stores[0]?.id ?? ''];
    const signature = { id: randomUUID(), image: await sampleSignature() };
    const photo = { id: randomUUID(), image: await samplePhoto() };
    const span = { end: toTimestamp(end), start: toTimestamp((end -= HOUR)) };
    await capture.startJob(jobId);
    await capture.addTime(jobId, { id: randomUUID(), ...span, billable: true });
    await capture.addProduct(jobId, { id: randomUUID(), productId, storeId, quantity: 2 });
    await capture.saveNotes(jobId, 'Valve replaced');
    await capture.addPhoto(jobId, {
      id: photo.id,
      sourceUri: device.files.capture(photo.image),
      caption: 'New valve',
    });
    const sourceUri = device.files.capture(signature.image);
    await capture.completeJob(jobId, { signatureId: signature.id, signerName: 'Sample Signer', sourceUri });
    return { jobId, files: [signature, photo] };
  }
  return Object.assign(phone, { doJob });
}
