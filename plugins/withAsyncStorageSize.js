const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '24' };

/** The default of 6 MB cannot hold full `shifts`, `shifts.corrupt` and `pendingRestore` values. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    modConfig.modResults = [...otherProperties, PROPERTY];
    return modConfig;
  });
};
