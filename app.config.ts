import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const APP_ID = process.env.APP_ID ?? "app.migrainecycletracker";
const SPLASH_COLOR = "#111512";

const config: ExpoConfig = {
  name: "Migraine Cycle Tracker",
  slug: "migraine-cycle-tracker",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  backgroundColor: SPLASH_COLOR,
  icon: "./assets/icon.png",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDisplayName: "Migraine",
      // A restored iPhone has the diary, so it should have Calm Mode and the cycle's lengths too.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_ID,
    // Only iCloud may receive health data.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: SPLASH_COLOR },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      // A debug build loads its code from the development server.
      ...(process.env.DEV_SERVER === "on" ? [] : ["android.permission.INTERNET"]),
    ],
  },
  web: { favicon: "./assets/icon.png", output: "single" },
  plugins: [
    // Listed first so that it runs last: expo-document-picker edits the same entitlements.
    ["./modules/diary-cloud/plugin.js", { enabled: process.env.ICLOUD !== "off" }],
    "./modules/no-android-transfer/plugin.js",
    // Built with Xcode 27, an app without scenes is stopped at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 160, backgroundColor: SPLASH_COLOR },
    ],
  ],
};

export default config;
