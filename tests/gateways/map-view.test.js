import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { hasMapsApiKey } from "@/constants/build-config";
import { GoogleMapView } from "@/gateways/map-view";

jest.mock("@/constants/build-config");
jest.mock("react-native-maps", () => ({ __esModule: true, default: "NativeMap", Marker: "Marker" }));
jest.useFakeTimers();

const REGION = { lat: 35.6, lng: 139.7, latDelta: 0.02, lngDelta: 0.01 };

function renderMap({ hasApiKey = true } = {}) {
  hasMapsApiKey.mockReturnValue(hasApiKey);
  const handlers = { onRegionChange: jest.fn(), onTileFailureChange: jest.fn(), onPress: jest.fn() };
  render(<GoogleMapView cameraRegion={REGION} markers={[]} verticalPadding={0} {...handlers} />);
  return handlers;
}

it("does not mount the native map without an API key", () => {
  renderMap({ hasApiKey: false });

  expect(screen.toJSON()).toBeNull();
});

it("reports a tile failure after 10 seconds without tiles", () => {
  const { onTileFailureChange } = renderMap();

  act(() => jest.advanceTimersByTime(10_000));

  expect(onTileFailureChange).toHaveBeenLastCalledWith(true);
});

it("reports no tile failure once tiles have loaded", () => {
  const { onTileFailureChange } = renderMap();

  fireEvent(screen.root, "mapLoaded");
  act(() => jest.advanceTimersByTime(10_000));

  expect(onTileFailureChange).toHaveBeenLastCalledWith(false);
});

it("reports the region after a gesture", () => {
  const { onRegionChange } = renderMap();
  const nativeRegion = { latitude: 35.6, longitude: 139.7, latitudeDelta: 0.02, longitudeDelta: 0.01 };

  fireEvent(screen.root, "regionChangeComplete", nativeRegion, { isGesture: true });

  expect(onRegionChange).toHaveBeenCalledWith(REGION, true);
});

it("does not report a marker press as a map press", () => {
  const { onPress } = renderMap();

  fireEvent(screen.root, "press", { nativeEvent: { action: "marker-press" } });

  expect(onPress).not.toHaveBeenCalled();
});
