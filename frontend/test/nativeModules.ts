import "react-native-gesture-handler/jestSetup";
import { Platform, ReactNativeVersion } from "react-native";

// The preset claims version 1000, which libraries take for an old one.
Platform.constants.reactNativeVersion = ReactNativeVersion;

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () => ({
  ...require("react-native-keyboard-controller/jest"),
  useKeyboardState: require("./keyboard").useKeyboardState,
}));
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: {
    executionEnvironment: "bare",
    expoConfig: {
      scheme: "rainpot",
      version: "1.0.0",
      extra: { serverUrl: "https://pools.example.org" },
    },
  },
}));

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", languageCode: "en", regionCode: "GB" }],
  getCalendars: () => [{ timeZone: "Europe/Berlin" }],
}));

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

globalThis.WebSocket = class SilentSocket extends EventTarget {
  close() {}
};
