import { Platform } from 'react-native';
import type { Ports } from '../engine/ports';
import { appVersion } from './appVersion';
import { isOnMobileData, isOnWifi } from './connection';
import { documents } from './documents';
import { files } from './files';
import { randomId } from './ids';
import { secrets } from './secrets';
import { storage } from './storage';

export const platformPorts: Ports = {
  storage,
  secrets,
  files,
  documents,
  appVersion,
  isOnWifi,
  isOnMobileData,
  clock: {
    now: () => Date.now(),
    elapsed: () => performance.now(),
    after(milliseconds, run) {
      const timer = setTimeout(run, milliseconds);
      return () => clearTimeout(timer);
    },
  },
  // Expo's `fetch` can neither send a file from disk nor report an upload's progress.
  transport: 'xhr',
  // Given zipped bytes, Android drops the header, and the server cannot read them.
  transportZips: Platform.OS !== 'web',
  newId: randomId,
  random: Math.random,
};
