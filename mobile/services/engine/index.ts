export { previewSignOff } from './capture/signOff';
export { floorToMinute, needsStopTime, runningTimer, withTimersStopped } from './capture/timers';
export { normaliseServerUrl } from './network/signIn';
export { createPhone, type Phone } from './phone';
export type { Clock, FileStorage, KeyValueStorage, Ports, SecretStorage } from './ports';
export { Refusal } from './refusal';
export { stockKey } from './storage/cache';
export { EMPTY_VIEW } from './views/emptyView';
export { namingFrom } from './views/naming';
