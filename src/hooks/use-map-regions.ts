import { useState } from "react";
import { useWindowDimensions } from "react-native";

import type { Position } from "@/lib/geo";
import { buildRegion, type MapRegion, scaleRegion } from "@/lib/map-region";

const ZOOM_OUT_FACTOR = 3;

function buildRegions(region: MapRegion) {
  return { cameraRegion: region, visibleRegion: region, searchedRegion: region, hasMoved: false, hasSearched: false };
}

/** Tracks where the map was sent, what it shows and what was searched. It returns to center when centerKey changes. */
export function useMapRegions(center: Position, centerKey: string) {
  const windowSize = useWindowDimensions();
  const [regions, setRegions] = useState(() => buildRegions(buildRegion(center, windowSize)));
  const [previousCenterKey, setPreviousCenterKey] = useState(centerKey);

  function centerMap(position: Position) {
    setRegions(buildRegions(buildRegion(position, windowSize)));
  }

  if (centerKey !== previousCenterKey) {
    setPreviousCenterKey(centerKey);
    centerMap(center);
  }

  return {
    ...regions,
    centerMap,
    zoomOut: () =>
      setRegions({ ...buildRegions(scaleRegion(regions.visibleRegion, ZOOM_OUT_FACTOR)), hasSearched: true }),
    searchVisibleRegion: () =>
      setRegions({ ...regions, searchedRegion: regions.visibleRegion, hasMoved: false, hasSearched: true }),
    recordVisibleRegion: (visibleRegion: MapRegion, isGesture: boolean) =>
      setRegions((current) => ({ ...current, visibleRegion, hasMoved: current.hasMoved || isGesture })),
  };
}
