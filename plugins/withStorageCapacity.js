const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/**
 * Raises AsyncStorage's Android capacity from 6 MB, which ten full profiles would exceed.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter((item) => item.key !== PROPERTY_KEY);
    modConfig.modResults = [...otherItems, { type: "property", key: PROPERTY_KEY, value: "64" }];
    return modConfig;
  });
};
