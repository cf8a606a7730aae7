// These ship Flow or count on Expo's Babel preset, so they are compiled as the app is.
const FOR_BABEL = ["react-native/", "@react-native/", "@?expo"];

// These only ship syntax that Node cannot load, which esbuild turns many times faster.
const FOR_ESBUILD = [
  "@?react-native-",
  "@react-navigation",
  "@sentry/react-native",
  "@shopify",
  "@reduxjs",
  "lucide-react-native",
  "color",
  "gifted-charts-core",
  "country-to-currency",
  "immer",
  "react-redux",
  "standard-navigation",
];

module.exports = {
  // With an empty cache, the first test to render the whole app also compiles it.
  testTimeout: 240_000,
  // By default Jest would leave one of two cores idle.
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/nativeModules.ts", "<rootDir>/test/quietConsole.ts"],
    // Time passes only while a test waits, so no timer changes the screen behind its back.
    fakeTimers: { enableGlobally: true },
    transform: {
      [`/node_modules/(${FOR_ESBUILD.join("|")}).+\\.m?[jt]sx?$`]: "<rootDir>/test/esbuild.js",
    },
    transformIgnorePatterns: [`/node_modules/(?!${[...FOR_BABEL, ...FOR_ESBUILD].join("|")})`],
  })),
};
