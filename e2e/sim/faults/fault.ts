import { MINUTE, SECOND } from '@jobcard/domain';
import type { Handset } from '../handset';
import type { World } from '../world';

export interface Fault {
  /** How likely it is, against the others. */
  weight: number;
  strike(world: World, handset: Handset): Promise<void> | void;
}

export const aWhile = ({ random }: World): number =>
  random.int(5 * SECOND, random.pick([30 * SECOND, 3 * MINUTE]));

export const mayAllBeSignedOut = ({ handsets }: World): void =>
  handsets.forEach((handset) => (handset.mayBeSignedOut = true));
