import { formatDistance } from "@/lib/geo";

it.each([
  [0.001, "110 m"],
  [0.00897, "1.0 km"],
  [0.02, "2.2 km"],
  [0.2, "22 km"],
])("formats %d degrees of latitude as %s", (latitudeDelta, expected) => {
  expect(formatDistance({ lat: 35, lng: 139 }, { lat: 35 + latitudeDelta, lng: 139 })).toBe(expected);
});
