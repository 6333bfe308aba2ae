import { DAY, HOUR, MINUTE, SECOND, type PullReply } from '@jobcard/domain';
import type { Handset } from '../handset';
import { replyJson } from '../ports';
import type { World } from '../world';

type Fault = (world: World, handset: Handset) => Promise<void> | void;

const FLAT_BATTERY_RESET = Date.parse('2010-01-01T00:00:00.000Z');

const aWhile = ({ random }: World): number => random.int(5 * SECOND, random.pick([30 * SECOND, 3 * MINUTE]));

function planKill({ random }: World, { device }: Handset, within: number): void {
  device.writes.killAt(random.int(1, within), random.chance(0.5) ? 'before' : 'after');
}

const mayAllBeSignedOut = ({ handsets }: World): void =>
  handsets.forEach((handset) => (handset.mayBeSignedOut = true));

function takeServerDown(world: World): void {
  world.serverDown = true;
  world.liftAfter(world.random.int(SECOND, 20 * SECOND), 'server down', () => (world.serverDown = false));
}

export function backUp(world: World): void {
  world.backup = {
    snapshot: world.stage.server.snapshot(),
    at: world.clock.now(),
    order: world.record.next(),
    jobIds: world.jobIds,
    deactivated: [...world.reactivateAt.keys()],
  };
  world.journal.count('action', 'back up');
  world.journal.note('the server is backed up');
}

export async function setActive(world: World, userId: string, active: boolean): Promise<void> {
  await world.office.must('PATCH', `/users/${userId}`, { active });
}

export const FAULTS = {
  offline(world, handset) {
    handset.line.down = true;
    const announced = world.random.chance(0.5);
    world.liftAfter(2 * aWhile(world), `${handset.name} offline`, () => {
      handset.line.down = false;
      // NetInfo does not always notice, and at the end of a run nothing may prompt a sync.
      if (announced && world.liftedAt === Infinity) void handset.app.syncNow();
    });
  },
  'app killed': (_world, { device }) => device.kill(),
  'kill planned at a write': (world, handset) => planKill(world, handset, 6),
  'kill planned while a pull is stored'(world, handset) {
    handset.line.onReply = ({ path }, reply) => {
      if (path !== '/sync' || !reply.body.toString().endsWith('}') || reply.status !== 200) return;
      const { jobs, stockLevels, products, clients } = replyJson<PullReply>(reply);
      if ([jobs, stockLevels, products, clients].every((rows) => rows.length === 0)) return;
      handset.line.onReply = undefined;
      planKill(world, handset, 3);
    };
  },
  'storage full'(world, { name, device: { storage } }) {
    storage.capacity = storage.usedBytes + world.random.int(-2_000, 1_500);
    world.liftAfter(aWhile(world), `${name} storage full`, () => (storage.capacity = Infinity));
  },
  'no room for files'(world, { name, device: { files } }) {
    files.full = true;
    world.liftAfter(aWhile(world), `${name} no room for files`, () => (files.full = false));
  },
  'reads fail at start-up'(world, { name, device }) {
    const random = world.random.fork();
    const rate = random.pick([0.05, 0.3]);
    device.kill();
    device.storage.failsRead = () => random.chance(rate);
    world.liftAfter(aWhile(world), `${name} reads fail`, () => (device.storage.failsRead = () => false));
  },
  'cached value damaged'({ random }, { device }) {
    device.kill();
    const keys = [...device.storage.values.keys()].filter((key) =>
      key.includes(random.pick(['/cache/', '/cache/jobs/', '/cache/cursor'])),
    );
    const key = random.pick(keys);
    if (key) device.storage.values.set(key, '{"format":1,"val');
  },
  'waiting file lost'({ random, record }, { app, device }) {
    const waiting = app.view().jobs.flatMap(({ outbox }) => outbox.filter((item) => item.kind === 'file'));
    const file = random.pick(waiting);
    if (!file) return;
    device.files.documents.delete(file.path);
    record.lostFiles.add(file.id);
  },
  'clock jumps'({ random, clock }, handset) {
    const { device } = handset;
    device.skew = random.pick([
      0,
      -HOUR,
      HOUR,
      400 * DAY,
      FLAT_BATTERY_RESET - clock.now(),
      device.skew - MINUTE,
    ]);
    handset.clockJumpedAt = clock.now();
    if (random.chance(0.3)) device.kill();
  },
  'access tokens expire': ({ clock }) => clock.skip(2 * HOUR),
  'days pass': ({ clock, random }) => clock.skip(random.pick([3, 8]) * DAY),
  'refresh tokens and the trial expire'(world) {
    world.clock.skip(91 * DAY);
    mayAllBeSignedOut(world);
  },
  'secure storage locked'(world, { name, device }) {
    device.secrets.locked = true;
    if (world.random.chance(0.5)) device.kill();
    world.liftAfter(aWhile(world), `${name} locked`, () => (device.secrets.locked = false));
  },
  'secure storage emptied'(_world, handset) {
    handset.device.kill();
    handset.device.secrets.value = null;
    handset.mayBeSignedOut = true;
  },
  async 'user switched'({ random, stage }, handset) {
    if (!handset.signedIn || (await handset.signOut()) !== 'done') return;
    await handset.signIn(random.pick(stage.technicians).user);
  },
  async 'user deactivated for a while'(world, { user }) {
    if (world.serverDown) return;
    await setActive(world, user.id, false);
    for (const handset of world.handsets) handset.mayBeSignedOut ||= handset.user === user;
    world.reactivateAt.set(user.id, world.clock.now() + aWhile(world));
  },
  async 'server restarted'(world) {
    await world.stage.server.restart();
    takeServerDown(world);
  },
  async 'server restored'(world) {
    const { backup } = world;
    if (!backup) return;
    await world.stage.server.restore(backup.snapshot);
    world.record.restoreTo(backup.order);
    world.jobIds = backup.jobIds;
    for (const userId of backup.deactivated) world.reactivateAt.set(userId, world.clock.now());
    // Sign-ins made since the backup are gone with it.
    mayAllBeSignedOut(world);
    takeServerDown(world);
  },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

export const FAULT_WEIGHTS: Record<FaultName, number> = {
  offline: 5,
  'app killed': 1.5,
  'kill planned at a write': 4,
  'kill planned while a pull is stored': 3,
  'storage full': 2,
  'no room for files': 0.5,
  'reads fail at start-up': 1,
  'waiting file lost': 1,
  'clock jumps': 2,
  'access tokens expire': 1,
  'days pass': 0.7,
  'cached value damaged': 1,
  'refresh tokens and the trial expire': 0.5,
  'secure storage locked': 1,
  'secure storage emptied': 0.5,
  'user switched': 2,
  'user deactivated for a while': 0.7,
  'server restarted': 0.3,
  'server restored': 2,
};

export async function faultStrikes(world: World, name: FaultName, handset: Handset): Promise<void> {
  // Confirmed work is kept for a week, so only a recent backup is covered by the promise.
  const backupAge = world.clock.now() - (world.backup?.at ?? 0);
  if (name === 'server restored' && backupAge >= 7 * DAY) return backUp(world);
  world.journal.fault(name, /^server|(expire|pass)$/.test(name) ? 'all' : handset.name);
  await FAULTS[name](world, handset);
}
