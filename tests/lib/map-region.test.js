import { getRegionBounds, selectLabeledPositions } from "@/lib/map-region";

it("labels only the first of two overlapping pins", () => {
  const [first, overlapping, distant] = [139, 139.001, 139.004].map((lng) => ({ lat: 35, lng }));
  const region = { lat: 35, lng: 139, latDelta: 0.02, lngDelta: 0.01 };

  expect(selectLabeledPositions([first, overlapping, distant], region, { width: 400, height: 800 })).toEqual([
    first,
    distant,
  ]);
});

it("labels no pin whose label would hide another pin", () => {
  const positions = [139, 139.0004].map((lng) => ({ lat: 35, lng }));
  const region = { lat: 35, lng: 139, latDelta: 0.02, lngDelta: 0.01 };

  expect(selectLabeledPositions(positions, region, { width: 400, height: 800 })).toEqual([]);
});

it("keeps the bounds of a wide region inside the range that the server accepts", () => {
  expect(getRegionBounds({ lat: 60, lng: 139, latDelta: 100, lngDelta: 100 })).toMatchObject({
    max_lat: 90,
    max_lng: 180,
  });
});
