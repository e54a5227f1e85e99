import type { Position } from "@/lib/geo";

export type MapRegion = Position & { latDelta: number; lngDelta: number };
export type Size = { width: number; height: number };

// About 900 m across.
const DEFAULT_LNG_DELTA = 0.01;
// Distances between the centers of two pins, in points.
const MIN_LABEL_DISTANCE: Size = { width: 92, height: 40 };
const MIN_PIN_DISTANCE: Size = { width: 36, height: 20 };

export function buildRegion({ lat, lng }: Position, size: Size): MapRegion {
  const latDelta = DEFAULT_LNG_DELTA * Math.cos((lat * Math.PI) / 180) * (size.height / size.width);
  return { lat, lng, latDelta, lngDelta: DEFAULT_LNG_DELTA };
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return {
    ...region,
    latDelta: Math.min(region.latDelta * factor, 60),
    lngDelta: Math.min(region.lngDelta * factor, 60),
  };
}

export function getRegionBounds({ lat, lng, latDelta, lngDelta }: MapRegion) {
  return {
    min_lat: Math.max(lat - latDelta / 2, -90),
    max_lat: Math.min(lat + latDelta / 2, 90),
    min_lng: Math.max(lng - Math.abs(lngDelta) / 2, -180),
    max_lng: Math.min(lng + Math.abs(lngDelta) / 2, 180),
  };
}

/** Returns the positions whose labels hide no other pin and overlap no earlier position's label. */
export function selectLabeledPositions<Item extends Position>(items: Item[], region: MapRegion, size: Size): Item[] {
  function isWithinDistance(first: Position, second: Position, distance: Size): boolean {
    return (
      Math.abs(first.lng - second.lng) < (distance.width / size.width) * region.lngDelta &&
      Math.abs(first.lat - second.lat) < (distance.height / size.height) * region.latDelta
    );
  }

  const labeledItems: Item[] = [];
  for (const item of items) {
    if (labeledItems.some((labeledItem) => isWithinDistance(item, labeledItem, MIN_LABEL_DISTANCE))) continue;
    if (items.some((otherItem) => otherItem !== item && isWithinDistance(item, otherItem, MIN_PIN_DISTANCE))) continue;
    labeledItems.push(item);
  }
  return labeledItems;
}
