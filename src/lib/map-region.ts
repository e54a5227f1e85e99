import type { Position } from "@/lib/geo";

export type MapRegion = Position & { latDelta: number; lngDelta: number };
export type Size = { width: number; height: number };

// About 900 m across.
const DEFAULT_LNG_DELTA = 0.01;
// Distances between the centers of two pins, in points.
const MIN_LABEL_GAP: Size = { width: 92, height: 40 };
const MIN_PIN_GAP: Size = { width: 36, height: 20 };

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
  function isWithinGap(first: Position, second: Position, gap: Size): boolean {
    return (
      Math.abs(first.lng - second.lng) < (gap.width / size.width) * region.lngDelta &&
      Math.abs(first.lat - second.lat) < (gap.height / size.height) * region.latDelta
    );
  }

  const labeledItems: Item[] = [];
  for (const item of items) {
    if (labeledItems.some((labeledItem) => isWithinGap(item, labeledItem, MIN_LABEL_GAP))) continue;
    if (items.some((otherItem) => otherItem !== item && isWithinGap(item, otherItem, MIN_PIN_GAP))) continue;
    labeledItems.push(item);
  }
  return labeledItems;
}
