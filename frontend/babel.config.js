module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Metro does not shake trees, so this leaves out the parts of Paper that we don't import.
    production: { plugins: ["react-native-paper/babel"] },
    // Jest cannot run import().
    test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
  },
};
