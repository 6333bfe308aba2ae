import type { Ports } from '../../../mobile/services/engine/ports';
import { phoneClock, type VirtualClock } from './clock';
import { MemoryDocuments } from './documents';
import { MemoryFiles } from './files';
import { Launch } from './launch';
import type { Random } from './random';
import { online } from './routes';
import { MemorySecrets, MemoryStorage, Writes } from './storage';
import { wireAdapter, type Deliver, type Route, type WireRequest } from './transport';

/** A phone without its app: all that outlives a launch, and every way in which it can go wrong. */
export class Device {
  readonly storage = new MemoryStorage();
  readonly secrets = new MemorySecrets();
  readonly files = new MemoryFiles();
  readonly documents = new MemoryDocuments(() => this.clock.now());
  readonly writes = new Writes();
  route: Route = online;
  acceptsGzip = true;
  onWifi = true;
  onMobileData = false;
  /** How far its clock is ahead of true time, in milliseconds. */
  skew = 0;
  /** The virtual milliseconds that a call to storage, secrets or files takes. */
  diskDelay: () => number = () => 0;
  #launch: Launch | undefined;

  constructor(
    private readonly clock: VirtualClock,
    private readonly random: Random,
    private readonly deliver: Deliver,
  ) {}

  get running(): boolean {
    return this.#launch?.alive ?? false;
  }

  /** The ports for a new engine. The one before it is killed. */
  launch(): Ports {
    this.kill();
    const launch = new Launch(() => {
      const delay = this.diskDelay();
      return delay > 0 ? this.clock.sleep(delay) : undefined;
    });
    this.#launch = launch;
    const send = (request: WireRequest): ReturnType<Route> =>
      launch.outcomeOf(() => this.route(request, this.deliver));
    return {
      storage: this.storage.port(launch, this.writes),
      secrets: this.secrets.port(launch, this.writes),
      files: this.files.port(launch, this.writes),
      documents: this.documents.port(launch, this.writes),
      clock: phoneClock(
        this.clock,
        () => this.skew,
        () => launch.alive,
      ),
      transport: wireAdapter(send, () => this.acceptsGzip),
      isOnWifi: () => launch.call(() => this.onWifi),
      isOnMobileData: () => launch.call(() => this.onMobileData),
      appVersion: '0.2.0',
      newId: this.random.uuid,
      random: this.random.next,
    };
  }

  /** From now on the engine touches nothing, and its calls never end. A request that has left still arrives. */
  kill(): void {
    this.#launch?.kill();
  }

  /** Awaits a call into the engine that a kill may cut off. */
  unlessKilled<T>(work: Promise<T>): Promise<T | 'killed'> {
    const killed = this.#launch?.killed ?? Promise.resolve();
    return Promise.race([work, killed.then(() => 'killed' as const)]);
  }
}
