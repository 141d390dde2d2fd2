const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { basename } = require("node:path");

module.exports = (appFolder) =>
  withNativeWind(
    // The apps share Metro's cache, and some compiled modules have their app's settings written into them.
    { ...getDefaultConfig(appFolder), cacheVersion: basename(appFolder) },
    { input: require.resolve("../theme/global.css"), inlineRem: 16, disableTypeScriptGeneration: true },
  );
