import Constants from 'expo-constants';

/** From app.json, which a browser build has too. */
export const appVersion: string | undefined = Constants.expoConfig?.version;
