import {
  HOUR,
  MINUTE,
  toTimestamp,
  type JobCard,
  type JobDetail,
  type JobInput,
  type Product,
} from '@jobcard/domain';
import { expect, onTestFinished } from 'vitest';
import { injectInto, online, VirtualClock } from '../../sim/ports';
import { apiAt, type Api } from '../../support/api';
import { setUpCompany, signIn, type Person, type SampleCompany } from '../../support/company';
import { Backend } from './backend';
import { Handset } from './handset';

export const OPENING_STOCK = 100;

/** A company with one stocked product and one job, which a technician's phone has synced. */
export interface Scene {
  clock: VirtualClock;
  backend: Backend;
  office: SampleCompany;
  /** The admin's. */
  api: Api;
  product: Product;
  jobId: string;
  handset: Handset;
  addJob(fields?: Partial<JobInput>): Promise<string>;
  addHandset(person?: Person): Promise<Handset>;
  /** How far the product's stock has dropped. */
  stockUsed(): Promise<number>;
  /** Lets a long time pass with no timer running. */
  skip(milliseconds: number): Promise<void>;
  /** Lifts network faults, touches nothing, and expects the outboxes to drain and the office to agree. */
  drains(...handsets: Handset[]): Promise<void>;
}

/** What a technician and a manager both see of a card. */
const captured = (card: JobCard | JobDetail): unknown => ({
  status: card.status,
  notes: card.notes,
  time: card.timeEntries.map(({ id, start, end, billable }) => ({ id, start, end, billable })),
  lines: card.jobProducts.map(({ id, quantity, unitPriceCents }) => ({ id, quantity, unitPriceCents })),
  answers: card.formResponses.map(({ answers }) => answers),
  photos: card.photos.map(({ id, caption }) => ({ id, caption })),
  signature: card.signature?.id,
});

export async function setScene(): Promise<Scene> {
  const clock = new VirtualClock();
  const backend = new Backend(clock);
  await backend.start();
  onTestFinished(() => backend.stop());
  const office = await setUpCompany(backend.url);
  const product = await office.addProduct({ stock: OPENING_STOCK });
  const { api } = office.admin;
  let handsets = 0;
  let freeUntil = clock.now();

  const addJob: Scene['addJob'] = async (fields) =>
    (await office.addJob({ scheduledAt: toTimestamp(clock.now()), ...fields })).id;

  async function addHandset(person = office.technician): Promise<Handset> {
    const deliver = injectInto(() => backend.app, clock);
    const handset = new Handset(clock, ++handsets, deliver, () => (freeUntil -= 3 * HOUR));
    await handset.launch();
    await handset.signIn(person);
    return handset;
  }

  async function renewAdmin(): Promise<void> {
    const { accessToken } = await signIn(backend.url, office.admin.email);
    Object.assign(api, apiAt(backend.url, accessToken));
  }

  const jobId = await addJob();
  const handset = await addHandset();
  return {
    clock,
    backend,
    office,
    api,
    product,
    jobId,
    handset,
    addJob,
    addHandset,
    stockUsed: async () => OPENING_STOCK - (await office.stockOf(product.id)),
    async skip(milliseconds) {
      clock.skip(milliseconds);
      await renewAdmin();
    },
    async drains(...given) {
      const all = given.length > 0 ? given : [handset];
      for (const { device } of all) device.route = online;
      await clock.advance(12 * MINUTE);
      await renewAdmin();
      for (const { phone, sync } of all) {
        expect(phone.view().session.phase).toBe('signed_in');
        expect(sync).toMatchObject({ waiting: 0, failed: 0, problem: null });
        for (const job of phone.view().jobs.filter(({ removed }) => !removed)) {
          expect(captured(job.card)).toEqual(captured(await office.job(job.id)));
        }
      }
    },
  };
}
