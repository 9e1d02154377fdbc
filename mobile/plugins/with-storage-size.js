const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";
const MAX_SIZE_MB = 512;

/** Raises Android's default cap of 6 MB on AsyncStorage, which about 3,000 orders would fill. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(MAX_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
