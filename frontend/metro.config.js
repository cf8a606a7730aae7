const { getConfig } = require("expo/config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const { extra, version } = getConfig(__dirname).exp;

// The web build writes these into a module that Metro caches, and would keep their old values.
config.cacheVersion += JSON.stringify({ extra, version });

// On the web a module runs when it is first used, so the start pays only for the first screen.
// One that is imported for its side effect alone still runs at once.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === "web" },
});

// Browsers compile a function in parentheses on another thread, while the script is still arriving.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
