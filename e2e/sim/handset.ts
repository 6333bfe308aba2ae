import { SECOND, type User } from '@jobcard/domain';
import { createPhone, Refusal } from '../../mobile/services/engine';
import type { Phone } from '../../mobile/services/engine/phone';
import type { JobView } from '../../mobile/types/phone';
import { PASSWORD } from './caller';
import { shortName } from './company';
import { Line } from './line';
import { Device, type Random } from './ports';
import type { Author } from './record';
import { arrive } from './traffic';
import { OTHER_ADDRESS, type World } from './world';

/** With the half minute that a write may take to reach the disk. */
const TIME_TO_MEND = 45 * SECOND;

export type Answer = 'done' | 'refused' | 'killed';

/** A phone with the app on it, in somebody's hand. */
export class Handset {
  readonly device: Device;
  readonly line: Line;
  app: Phone;
  /** Who last signed in. Until `mayBeSignedOut`, the app must still be theirs. */
  user: User;
  mayBeSignedOut = true;
  /** Everyone who has tried to sign in on it. */
  readonly users = new Set<User>();
  /** Which of the outbox's two copies was last harmed, until the app has had its chance to mend it. */
  harmed: 'storage' | 'documents' | undefined;
  readonly clockJumps: { at: number; by: number }[] = [];

  #failedWrites = 0;

  constructor(
    private readonly world: World,
    readonly name: string,
    owner: User,
    random: Random,
  ) {
    this.user = owner;
    this.line = new Line(world, random.fork(), () => this.author);
    this.device = new Device(world.clock, random.fork(), (request) => arrive(world, request, this.author));
    this.device.route = this.line.route;
    this.device.writes.onFull = () => world.record.ranShortAt.set(name, world.clock.now());
    this.device.writes.onFailure = () => (this.#failedWrites += 1);
    this.app = createPhone(this.device.launch());
  }

  get #hasDiskTrouble(): boolean {
    return this.world.isInForce(`${this.name} reads fail`);
  }

  get author(): Author {
    return { phone: this.name, userId: this.user.id };
  }

  get label(): string {
    return `${this.name}/${shortName(this.user)}`;
  }

  /** The address that the app is signed in at. */
  get address(): string | undefined {
    const { session } = this.app.view();
    return this.device.running && session.phase === 'signed_in' ? session.account.serverUrl : undefined;
  }

  /** To the company's own installation, though perhaps at an address that it has left. */
  get signedIn(): boolean {
    return this.address !== undefined && this.address !== OTHER_ADDRESS;
  }

  job(jobId: string): JobView | undefined {
    return this.app.view().jobs.find(({ id }) => id === jobId);
  }

  /** How far behind true time its corrected clock can be, going by what the line and the clock have done. */
  get clockError(): number {
    const { lastSyncAt } = this.app.view().sync;
    const corrected = lastSyncAt !== null && Date.parse(lastSyncAt) > (this.clockJumps.at(-1)?.at ?? 0);
    return corrected ? this.line.slowestReply + SECOND : Infinity;
  }

  /** Waits for the app's answer as its user would. Any rejection but a `Refusal` is a crash. */
  async ask(call: Promise<unknown>): Promise<Answer> {
    try {
      return (await this.world.clock.finish(this.device.unlessKilled(call))) === 'killed' ? 'killed' : 'done';
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.world.journal.note(`  ${this.name} says: ${error.message}`, null);
      return 'refused';
    }
  }

  async open(): Promise<void> {
    if (!this.device.running) this.app = createPhone(this.device.launch());
    this.world.journal.count('action', 'open the app');
    this.world.journal.note(`${this.name}: the app opens`);
    const failures = this.#failedWrites;
    const hadTrouble = this.#hasDiskTrouble;
    const answer = await this.ask(this.app.open());
    if (!this.harmed || answer !== 'done' || hadTrouble) return;
    await this.world.clock.advance(TIME_TO_MEND);
    if (this.device.running && failures === this.#failedWrites) this.harmed = undefined;
  }

  async signIn(user: User, serverUrl = this.world.address): Promise<void> {
    const failures = this.#failedWrites;
    this.user = user;
    this.users.add(user);
    const answer = await this.ask(this.app.signIn({ serverUrl, email: user.email, password: PASSWORD }));
    // A full phone cannot store the sign-in, which then lasts only for this launch.
    this.mayBeSignedOut = answer !== 'done' || this.#failedWrites > failures;
    this.world.journal.count('action', 'sign in');
    this.world.journal.note(`${this.label} signs in at ${serverUrl}: ${answer}`);
  }

  async signOut(): Promise<Answer> {
    this.mayBeSignedOut = true;
    const answer = await this.ask(this.app.signOut());
    this.world.journal.note(`${this.label} signs out: ${answer}`);
    return answer;
  }

  /** What a person does on picking up the phone. True if that gets them to their jobs. */
  async pickUp(): Promise<boolean> {
    if (!this.device.running || this.app.view().session.phase === 'unreadable') await this.open();
    const { address, liftedAt, random } = this.world;
    // Word of a new address takes a while to reach everyone.
    if (this.address && this.address !== address && (liftedAt < Infinity || random.chance(0.3)))
      await this.signOut();
    if (this.device.running && this.app.view().session.phase === 'signed_out') {
      if (!this.mayBeSignedOut)
        this.world.journal.breach('drains', `${this.label} was signed out for no reason.`);
      await this.signIn(this.user);
    }
    return this.signedIn;
  }
}
