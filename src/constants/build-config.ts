import Constants from "expo-constants";
import { Platform } from "react-native";

export const APP_VERSION = Constants.expoConfig?.version ?? "";

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== "string" || apiUrl === "") {
    throw new Error("API_URL was not set when the app was built");
  }
  return apiUrl.replace(/\/$/, "");
}

export function hasMapsApiKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapsApiKey?.[Platform.OS] === true;
}
