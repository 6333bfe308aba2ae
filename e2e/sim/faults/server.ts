import { DAY, HOUR, SECOND } from '@jobcard/domain';
import { backUp, restore } from '../actions/operator';
import type { World } from '../world';
import { mayAllBeSignedOut, type Fault } from './fault';

function takeServerDown(world: World): void {
  world.serverDown = true;
  world.liftAfter(world.random.int(SECOND, 20 * SECOND), 'server down', () => (world.serverDown = false));
}

async function restoreServer(world: World, diskLost: boolean): Promise<void> {
  const { backup, clock } = world;
  // Confirmed work is kept for a week, so only a recent backup is covered by the promise.
  if (!backup || clock.now() - backup.at >= 7 * DAY) return backUp(world);
  await restore(world, backup, diskLost);
  // Sign-ins made since the backup are gone with it.
  mayAllBeSignedOut(world);
  takeServerDown(world);
}

/** Faults that befall every phone at once. */
export const SERVER_FAULTS: Record<string, Fault> = {
  'access tokens expire': { weight: 1, strike: (world) => world.sleep(2 * HOUR) },
  'days pass': { weight: 0.7, strike: (world) => world.sleep(world.random.pick([3, 8]) * DAY) },
  'refresh tokens and the trial expire': {
    weight: 0.5,
    strike(world) {
      world.sleep(91 * DAY);
      mayAllBeSignedOut(world);
    },
  },
  'server restarted': {
    weight: 0.3,
    async strike(world) {
      await world.stage.server.restart();
      takeServerDown(world);
    },
  },
  'server restored': { weight: 1.5, strike: (world) => restoreServer(world, false) },
  'server restored to a new disk': { weight: 1.5, strike: (world) => restoreServer(world, true) },
  'server moved': {
    weight: 0.7,
    strike: (world) => void (world.address = `https://jobs${world.serial()}.example.com`),
  },
};
