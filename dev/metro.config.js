const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.assetExts.push("woff2");
// The preview runs the same build of each library as a phone does.
config.resolver.unstable_conditionsByPlatform.web = ["react-native"];

module.exports = withNativeWind(config, { input: "./src/global.css", inlineRem: 16 });
