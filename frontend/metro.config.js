const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { extra, version } = getConfig(__dirname).exp;

// The web build writes these into a module that Metro caches, and would keep their old values.
config.cacheVersion += JSON.stringify({ extra, version });

module.exports = config;
