import type { Handset } from '../handset';
import type { World } from '../world';
import type { Fault } from './fault';
import { PHONE_FAULTS } from './phone';
import { SERVER_FAULTS } from './server';
import { SESSION_FAULTS } from './session';
import { STORAGE_FAULTS } from './storage';

export const FAULTS: Record<string, Fault> = {
  ...PHONE_FAULTS,
  ...STORAGE_FAULTS,
  ...SESSION_FAULTS,
  ...SERVER_FAULTS,
};

export const FAULT_WEIGHTS = Object.fromEntries(
  Object.entries(FAULTS).map(([name, { weight }]) => [name, weight]),
);

export async function faultStrikes(world: World, name: string, handset: Handset): Promise<void> {
  world.journal.fault(name, name in SERVER_FAULTS ? 'all' : handset.name);
  await FAULTS[name]?.strike(world, handset);
}
