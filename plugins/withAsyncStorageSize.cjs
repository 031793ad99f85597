// Config plugin that raises the size limit of AsyncStorage's database on Android, which defaults to 6 MB.
const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const MAX_DATABASE_MEGABYTES = 512;

module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(MAX_DATABASE_MEGABYTES) },
    ];
    return config;
  });
};
