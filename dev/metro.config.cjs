const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
config.watchFolders.push(path.resolve(__dirname, "../src"));
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
