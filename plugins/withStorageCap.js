const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';
// Android's default is 6 MB. An import briefly holds the old data and up to 64 MB of new.
const CAP_IN_MB = 256;

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(CAP_IN_MB) },
    ];
    return gradle;
  });
