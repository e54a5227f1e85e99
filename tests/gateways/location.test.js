import * as Location from "expo-location";

import { locationGateway } from "@/gateways/location";

jest.mock("expo-location");

it("uses a recent position without a new measurement", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 35.6, longitude: 139.7 } });

  expect(await locationGateway.getPosition()).toEqual({ lat: 35.6, lng: 139.7 });
});

it("measures the position when there is no recent one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 34.7, longitude: 135.5 } });

  expect(await locationGateway.getPosition()).toEqual({ lat: 34.7, lng: 135.5 });
});

it("returns the result of the foreground permission prompt", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });

  expect(await locationGateway.requestPermission()).toBe("denied");
});
