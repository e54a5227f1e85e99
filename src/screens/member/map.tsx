import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMapPinsQuery } from "@/api/facilities";
import { buildFacilityMarker, buildUserMarker } from "@/components/map/map-markers";
import { MapStatus } from "@/components/map/map-status";
import { PinCardSheet } from "@/components/map/pin-card-sheet";
import { FilterChips } from "@/components/search/filter-chips";
import { IconButton } from "@/components/ui/icon-button";
import { FontScaleLimit } from "@/components/ui/text";
import { CONTENT_GAP, SHADOWS } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { useDebouncedFilters } from "@/hooks/use-debounced-filters";
import { useMapRegions } from "@/hooks/use-map-regions";
import { usePositionUpdates } from "@/hooks/use-position-updates";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { formatDistance, type Position } from "@/lib/geo";
import { getRegionBounds, selectLabeledPositions } from "@/lib/map-region";
import { useGateways } from "@/providers/gateways";
import { usePalette } from "@/providers/theme";
import { useLocationFailure, useLocationStore } from "@/stores/location";
import { getAreaKey, selectArea, useSearchStore } from "@/stores/search";

// Shown until there is a position or a searched area.
const TOKYO_STATION = { lat: 35.681, lng: 139.767 };
// Separates the filter chips from the pins behind them.
const FILTER_FADE_HEIGHT = 120;

function useMapCenter(): { center: Position; centerKey: string } {
  const { area, recentAreas } = useSearchStore();
  const position = useLocationStore((state) => state.position);
  const lastArea = area ?? recentAreas[0];

  if (position && !area) return { center: position, centerKey: "position" };
  return lastArea
    ? { center: lastArea, centerKey: getAreaKey(lastArea) }
    : { center: TOKYO_STATION, centerKey: "default" };
}

export function MapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useGateways();
  const { background } = usePalette();
  const windowSize = useWindowDimensions();
  const top = useSafeAreaInsets().top + CONTENT_GAP;
  const bottom = useBottomInset() + CONTENT_GAP;

  const position = useLocationStore((state) => state.position);
  const { center, centerKey } = useMapCenter();
  const origin = centerKey === "default" ? null : center;
  const locationFailure = useLocationFailure();
  const map = useMapRegions(center, centerKey);
  const pinsQuery = useMapPinsQuery({ ...getRegionBounds(map.searchedRegion), ...useDebouncedFilters() });
  const [selectedId, setSelectedId] = useState<string>();
  const [hasTileFailure, setHasTileFailure] = useState(false);
  usePositionUpdates({ canPrompt: true });
  useRefetchOnFocus("map-pins");

  const facilities = pinsQuery.data ?? [];
  const selectedFacility = facilities.find((facility) => facility.id === selectedId);
  const labeledFacilities = selectLabeledPositions(facilities, map.visibleRegion, windowSize);
  const facilityMarkers = facilities.map((facility) => {
    const appearance = labeledFacilities.includes(facility) ? "labeled" : "compact";
    const distanceText = origin ? formatDistance(origin, facility) : "";
    return buildFacilityMarker(facility, distanceText, facility === selectedFacility ? "selected" : appearance, () =>
      setSelectedId(facility.id),
    );
  });

  function recenterMap() {
    if (!position) return navigation.navigate("AreaPicker");
    selectArea(null);
    map.centerMap(position);
  }

  return (
    <View className="flex-1 bg-background">
      <MapView
        cameraRegion={map.cameraRegion}
        markers={
          position ? [...facilityMarkers, buildUserMarker(position, t("search.currentLocation"))] : facilityMarkers
        }
        verticalPadding={bottom}
        onRegionChange={map.recordVisibleRegion}
        onPress={() => setSelectedId(undefined)}
        onTileFailureChange={setHasTileFailure}
      />
      <LinearGradient
        colors={[background, `${background}00`]}
        locations={[0.45, 1]}
        style={[styles.fade, { height: top + FILTER_FADE_HEIGHT }]}
      />
      <View className="absolute left-0 right-0 gap-2.5 px-5" style={[styles.overlay, { top }]}>
        <FontScaleLimit>
          <FilterChips showsKeyword />
          <MapStatus
            pinsQuery={pinsQuery}
            hasTileFailure={hasTileFailure}
            hasMoved={map.hasMoved}
            locationFailure={origin || map.hasSearched ? undefined : locationFailure}
            onSearch={map.searchVisibleRegion}
            onZoomOut={map.zoomOut}
          />
        </FontScaleLimit>
      </View>
      {selectedFacility ? (
        <PinCardSheet facility={selectedFacility} origin={origin} onClose={() => setSelectedId(undefined)} />
      ) : (
        <View className="absolute right-5 rounded-full" style={[SHADOWS.floating, { bottom }]}>
          <IconButton
            icon={position ? "recenter" : "locationOff"}
            label={t(position ? "map.recenter" : "area.title")}
            onPress={recenterMap}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, top: 0, pointerEvents: "none" },
  overlay: { pointerEvents: "box-none" },
});
