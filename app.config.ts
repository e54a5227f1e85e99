import type { ExpoConfig } from "expo/config";

const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
const iosGoogleMapsApiKey = process.env.IOS_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Sorosoro",
  slug: "sorosoro",
  version: "0.1.0",
  scheme: "sorosoro",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "jp.sorosoro.app" },
  android: { package: "jp.sorosoro.app" },
  plugins: [
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Sorosoro uses your location to show places near you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-localization", { supportedLocales: ["ja", "en"] }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    apiUrl: process.env.API_URL,
    hasMapsApiKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
};

export default config;
