const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, so Metro must not reuse a build made for another.
  cacheVersion: `server=${process.env.CARGO_TRACKER_SERVER ?? ''}`,
});
