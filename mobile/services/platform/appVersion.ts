import config from '../../app.json';

/** The same value that a native build gives the store, and a browser has no other. */
export const appVersion: string = config.expo.version;
