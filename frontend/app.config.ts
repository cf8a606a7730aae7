import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = process.env.RAINPOT_APP_ID || "org.rainpot.app";
const RAIN_BLUE = "#1B5A9B";
const CAMERA_REASON = "Rainpot uses the camera to photograph your items and any damage.";
const PHOTOS_REASON = "Rainpot uses the photos you pick to show your items and any damage.";

const serverUrl = process.env.RAINPOT_SERVER_URL;
// Phones hand a web link to an app only for an HTTPS host that is known when the app is built.
const linkHosts = serverUrl?.startsWith("https://") ? [new URL(serverUrl).hostname] : [];

const config: ExpoConfig = {
  name: "Rainpot",
  slug: "rainpot",
  description: "Cover your club's phones, bikes and instruments together.",
  version,
  scheme: "rainpot",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  experiments: { baseUrl: "/app" },
  extra: { serverUrl, sentryDsn: process.env.SENTRY_DSN },
  locales: {
    de: {
      ios: {
        NSCameraUsageDescription:
          "Rainpot nutzt die Kamera, um deine Gegenstände und Schäden zu fotografieren.",
        NSPhotoLibraryUsageDescription:
          "Rainpot nutzt die Fotos, die du auswählst, um deine Gegenstände und Schäden zu zeigen.",
      },
    },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "3",
    supportsTablet: true,
    associatedDomains: linkHosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 3,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: RAIN_BLUE },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
    ],
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [{ scheme: "https", host, pathPrefix: "/app/" }],
    })),
  },
  web: { output: "single", favicon: "./assets/favicon.png", themeColor: RAIN_BLUE },
  plugins: [
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_REASON,
        photosPermission: PHOTOS_REASON,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "de"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 160, backgroundColor: RAIN_BLUE },
    ],
  ],
};

export default config;
