import { DAY, HOUR, MINUTE } from '@jobcard/domain';
import type { Handset } from '../handset';
import type { World } from '../world';
import { aWhile, type Fault } from './fault';

const FLAT_BATTERY_RESET = Date.parse('2010-01-01T00:00:00.000Z');

const BRINGS_ROWS = /"(jobs|stockLevels|products|clients)":\[\{/;

function planKill({ random }: World, { device }: Handset, within: number): void {
  device.writes.killAt(random.int(1, within), random.pick(['before', 'during', 'after']));
}

export const PHONE_FAULTS: Record<string, Fault> = {
  offline: {
    weight: 6,
    strike(world, handset) {
      handset.line.down = true;
      const announced = world.random.chance(0.5);
      const lasts = world.random.chance(0.3) ? DAY : 2 * aWhile(world);
      world.liftAfter(lasts, `${handset.name} offline`, () => {
        handset.line.down = false;
        // NetInfo does not always notice, and at the end of a run nothing may prompt a sync.
        if (announced && world.liftedAt === Infinity) void handset.app.syncNow();
      });
    },
  },
  // The one fault that is never lifted: the outbox has to drain through it.
  'signal comes and goes': { weight: 1, strike: (_world, { line }) => void (line.patchy = true) },
  'app killed': { weight: 1.5, strike: (_world, { device }) => device.kill() },
  'kill planned at a write': { weight: 4, strike: (world, handset) => planKill(world, handset, 8) },
  'kill planned while a pull is stored': {
    weight: 3,
    strike(world, handset) {
      handset.line.onReply = ({ path }, { body }) => {
        if (!path.startsWith('/sync') || !BRINGS_ROWS.test(body.toString())) return;
        handset.line.onReply = undefined;
        planKill(world, handset, 4);
      };
    },
  },
  'kill planned in an upload': {
    weight: 2,
    strike({ journal }, { line, device, name }) {
      line.midUpload = () => {
        journal.fault('killed in an upload', name);
        device.kill();
      };
    },
  },
  'clock jumps': {
    weight: 2,
    strike({ random, clock }, handset) {
      const { device } = handset;
      const skew = random.pick([
        0,
        -HOUR,
        HOUR,
        400 * DAY,
        FLAT_BATTERY_RESET - clock.now(),
        device.skew - MINUTE,
      ]);
      handset.clockJumps.push({ at: clock.now(), by: skew - device.skew });
      device.skew = skew;
      if (random.chance(0.3)) device.kill();
    },
  },
};
