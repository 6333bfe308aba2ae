import type { Ports } from '../engine/ports';
import { files } from './files';
import { newId } from './ids';
import { secrets } from './secrets';
import { storage } from './storage';
import { transport } from './transport';

export const platformPorts: Ports = {
  storage,
  secrets,
  files,
  clock: {
    now: () => Date.now(),
    elapsed: () => performance.now(),
    after(milliseconds, run) {
      const timer = setTimeout(run, milliseconds);
      return () => clearTimeout(timer);
    },
  },
  transport,
  newId,
  random: Math.random,
};
