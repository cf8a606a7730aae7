import Constants from "expo-constants";

interface BuildSettings {
  serverUrl?: string;
  sentryDsn?: string;
}

/** What app.config.ts read from the environment when the app was built. */
export const buildSettings: BuildSettings = Constants.expoConfig?.extra ?? {};

export const appVersion = Constants.expoConfig?.version;

/** The server has the API at its root, and the app's screens under this path. */
export const APP_PATH = "/app";
