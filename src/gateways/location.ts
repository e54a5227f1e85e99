import * as Location from "expo-location";

import type { LocationGateway } from "@/gateways/types";

const RECENT_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 200 };

export const locationGateway: LocationGateway = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      // Android's settings dialog would reopen on each return to the foreground, which itself triggers this call.
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
