const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 2048;

/** Expo config plugin that raises the size limit of AsyncStorage on Android from 6 MB. */
module.exports = function withStorageLimit(appConfiguration) {
  return withGradleProperties(appConfiguration, (configuration) => ({
    ...configuration,
    modResults: [
      ...configuration.modResults.filter(({ key }) => key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(DATABASE_SIZE_MB) },
    ],
  }));
};
