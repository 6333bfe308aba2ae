const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
const MEGABYTES = '200';

/** Android's AsyncStorage stops at 6 MB, which a catalogue and a month of offline work would pass. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: MEGABYTES },
    ],
  }));
