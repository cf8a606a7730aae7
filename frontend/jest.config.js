// These packages ship code that Node cannot load as it is.
const UNCOMPILED = [
  "@?react-native",
  "@react-navigation",
  "@?expo",
  "@sentry",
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
    setupFilesAfterEnv: ["<rootDir>/test/nativeModules.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
  })),
};
