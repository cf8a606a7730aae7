module.exports = {
  presets: ["babel-preset-expo"],
  // Metro does not shake trees, so this plugin leaves out the parts of Paper that we don't import.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};
