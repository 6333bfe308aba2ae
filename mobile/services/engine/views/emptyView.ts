import type { PhoneView } from '../../../types/phone';

/** What there is to show while nobody is signed in. */
export const EMPTY_VIEW: Omit<PhoneView, 'session'> = {
  jobs: [],
  drafts: {},
  faults: [],
  catalogue: { loaded: false, products: new Map(), stores: [], onHand: new Map(), templates: [] },
  sync: {
    running: false,
    progress: null,
    problem: null,
    waiting: 0,
    failed: 0,
    lastSyncAt: null,
    cacheDamaged: false,
    dataUsed: 0,
    photosOnWifiOnly: false,
    photosAwaitingWifi: 0,
  },
};
