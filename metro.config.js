const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly on the web.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [...config.resolver.blockList, /[\\/]\.venv[\\/]/];

// The web build inlines this address, and Metro's cache key does not cover it.
config.cacheVersion = process.env.PINARD_WEB_API_URL ?? config.cacheVersion;

module.exports = config;
