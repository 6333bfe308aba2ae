import { SECOND } from '@jobcard/domain';
import { OTHER_ADDRESS, type World } from '../world';
import { aWhile, type Fault } from './fault';

export async function setActive(world: World, userId: string, active: boolean): Promise<void> {
  await world.office.must('PATCH', `/users/${userId}`, { active });
}

export const SESSION_FAULTS: Record<string, Fault> = {
  'secure storage locked': {
    weight: 1,
    strike(world, { name, device }) {
      device.secrets.locked = true;
      if (world.random.chance(0.5)) device.kill();
      world.liftAfter(aWhile(world), `${name} locked`, () => (device.secrets.locked = false));
    },
  },
  'secure storage emptied': {
    weight: 0.5,
    strike(_world, handset) {
      handset.device.kill();
      handset.device.secrets.value = null;
      handset.mayBeSignedOut = true;
    },
  },
  'user switched': {
    weight: 2,
    async strike({ random, stage }, handset) {
      if (!handset.signedIn || (await handset.signOut()) !== 'done') return;
      await handset.signIn(random.pick(stage.technicians).user);
    },
  },
  'sign-in at another installation': {
    weight: 0.5,
    async strike(world, handset) {
      const { server, snapshot } = world.stage.elsewhere;
      if (!handset.signedIn || (await handset.signOut()) !== 'done') return;
      if (!world.otherServer) await server.load(snapshot);
      world.otherServer = server;
      await handset.signIn(handset.user, OTHER_ADDRESS);
      await world.clock.advance(5 * SECOND);
    },
  },
  'user deactivated for a while': {
    weight: 1,
    async strike(world, { user }) {
      if (world.serverDown) return;
      await setActive(world, user.id, false);
      for (const handset of world.handsets) handset.mayBeSignedOut ||= handset.user === user;
      world.reactivateAt.set(user.id, world.clock.now() + aWhile(world));
    },
  },
};
