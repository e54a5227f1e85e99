import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
const iosGoogleMapsApiKey = process.env.IOS_MAPS_API_KEY;

const BUNDLE_IDENTIFIER = "jp.sorosoro.app";
const BRAND_COLOR = "#DBEE69";

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCalendarsUsageDescription: "Sorosoro adds your reservation to your calendar.",
    NSLocationWhenInUseUsageDescription: "Sorosoro uses your location to show places near you.",
    NSPhotoLibraryUsageDescription: "Sorosoro uploads the photos that you choose for your facility and its menu.",
  },
  ja: {
    NSCalendarsUsageDescription: "ご予約をカレンダーに追加するために使用します。",
    NSLocationWhenInUseUsageDescription: "近くの施設を表示するために位置情報を使用します。",
    NSPhotoLibraryUsageDescription: "選択した写真を施設やメニューの写真として登録するために使用します。",
  },
};

const config: ExpoConfig = {
  name: "Sorosoro",
  slug: "sorosoro",
  version,
  scheme: "sorosoro",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: IOS_PERMISSION_TEXTS.en }, ja: { ios: IOS_PERMISSION_TEXTS.ja } },
  ios: { bundleIdentifier: BUNDLE_IDENTIFIER, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    // Without it, Android may deliver the turn estimate after the turn.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Libraries declare these, but the system's event form and photo picker need none.
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    [
      "expo-calendar",
      { calendarPermission: IOS_PERMISSION_TEXTS.en.NSCalendarsUsageDescription, remindersPermission: false },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: IOS_PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["ja", "en"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: IOS_PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#4D6A00" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 150,
        backgroundColor: BRAND_COLOR,
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#09090B" },
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    hasMapsApiKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
