import { randomUUID } from 'node:crypto';
import { HOUR, toTimestamp, unpackOps, type JobCard, type OutboxOp, type PushRequest } from '@jobcard/domain';
import { createPhone, type Phone } from '../../../mobile/services/engine';
import type { Capture } from '../../../mobile/types/capture';
import type { JobView, OutboxItem, SyncView } from '../../../mobile/types/phone';
import {
  createRandom,
  Device,
  requestJson,
  sampleJpeg,
  samplePng,
  type Deliver,
  type VirtualClock,
  type WireRequest,
} from '../../sim/ports';
import type { Person } from '../../support/company';

export const SERVER_URL = 'https://jobs.example.com';

export const opsIn = (request: WireRequest): OutboxOp[] =>
  request.path === '/sync/outbox' ? unpackOps(requestJson<PushRequest>(request).ops) : [];

/** A phone in a technician's hands: the real engine on a simulated device. */
export class Handset {
  readonly device: Device;
  phone!: Phone;
  /** Every request that reached the server. */
  readonly delivered: WireRequest[] = [];

  constructor(
    private readonly clock: VirtualClock,
    seed: number,
    deliver: Deliver,
    private readonly nextSpan: () => number,
  ) {
    this.device = new Device(clock, createRandom(seed), (request) => {
      this.delivered.push(request);
      return deliver(request);
    });
  }

  get capture(): Capture {
    return this.phone.capture;
  }

  get sync(): SyncView {
    return this.phone.view().sync;
  }

  /** Kills the app if it is running, and starts it. */
  async launch(): Promise<void> {
    this.phone = createPhone(this.device.launch());
    await this.phone.open();
    await this.clock.idle();
  }

  async signIn({ email, password }: Person, serverUrl = SERVER_URL): Promise<void> {
    await this.phone.signIn({ serverUrl, email, password });
    await this.clock.idle();
  }

  syncNow(): Promise<void> {
    return this.clock.finish(this.phone.syncNow());
  }

  job(id: string): JobView {
    const job = this.phone.view().jobs.find((candidate) => candidate.id === id);
    if (!job) throw new Error('The phone does not list the job.');
    return job;
  }

  card(id: string): JobCard {
    return this.job(id).card;
  }

  failures(jobId: string): OutboxItem[] {
    return this.job(jobId).outbox.filter((item) => item.lastError !== null);
  }

  requestsTo(path: string): WireRequest[] {
    return this.delivered.filter((request) => request.path.endsWith(path));
  }

  /** An entry that overlaps no other. */
  async addTime(jobId: string, hours = 1.5, id = randomUUID()): Promise<string> {
    const start = this.nextSpan();
    const span = { start: toTimestamp(start), end: toTimestamp(start + hours * HOUR) };
    await this.capture.addTime(jobId, { id, ...span, billable: true });
    return id;
  }

  /** A line of the first product, from the first store. */
  async addProduct(jobId: string, quantity = 2, replaces?: string): Promise<string> {
    const { products, stores } = this.phone.view().catalogue;
    const [id, [productId = ''], storeId] = [randomUUID(), [...products.keys()], stores[0]?.id ?? ''];
    await this.capture.addProduct(jobId, { id, productId, storeId, quantity, replaces });
    return id;
  }

  /** Its bytes are `sampleJpeg(id)`. */
  async addPhoto(jobId: string): Promise<string> {
    const id = randomUUID();
    await this.capture.addPhoto(jobId, { id, sourceUri: this.device.files.capture(sampleJpeg(id)) });
    return id;
  }

  /** Its bytes are `samplePng(id)`. */
  async signOff(jobId: string, signatureId = randomUUID()): Promise<string> {
    const sourceUri = this.device.files.capture(samplePng(signatureId));
    await this.capture.completeJob(jobId, { signatureId, signerName: 'Sample Signer', sourceUri });
    return signatureId;
  }

  /** Starts the job, adds 1.5 h, 2 of a product and a photo, and signs off. */
  async doJob(
    jobId: string,
  ): Promise<{ timeId: string; lineId: string; photoId: string; signatureId: string }> {
    await this.capture.startJob(jobId);
    return {
      timeId: await this.addTime(jobId),
      lineId: await this.addProduct(jobId),
      photoId: await this.addPhoto(jobId),
      signatureId: await this.signOff(jobId),
    };
  }
}
