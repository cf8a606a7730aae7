const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { extra, version } = getConfig(__dirname).exp;

// The web build writes these into a module that Metro caches, and would keep their old values.
config.cacheVersion += JSON.stringify({ extra, version });

// A module runs when it is first used, so the start pays only for what the first screen shows.
// One that is imported for its side effect alone still runs at once.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Browsers compile a function in parentheses on another thread, while the script is still arriving.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
