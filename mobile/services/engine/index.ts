export { normaliseServerUrl } from './network/signIn';
export { createPhone, type Phone } from './phone';
export type { Clock, FileStorage, KeyValueStorage, Ports, SecretStorage } from './ports';
export { Refusal } from './refusal';
export { stockKey } from './storage/cache';
export { NOBODYS } from './views/nobodys';
