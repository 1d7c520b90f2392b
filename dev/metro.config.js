const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, "..")];
// The browser preview serves its barcode decoder itself.
config.resolver.assetExts.push("wasm");
// Python environments and stored media hold many files and no modules.
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.(venv|data|\w+_cache)[\\/]/].flat();

module.exports = config;
