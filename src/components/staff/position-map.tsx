import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { Position } from "@/lib/geo";
import { buildRegion, type MapRegion, scaleRegion } from "@/lib/map-region";
import { useGateways } from "@/providers/gateways";

const PIN_SIZE = 40;
const ZOOM_IN_FACTOR = 0.4;

type PositionMapProps = { position: Position; onChange: (position: Position) => void };

/** A map that the user drags under a fixed pin. It also follows a position that is changed from outside. */
export function PositionMap({ position, onChange }: PositionMapProps) {
  const { t } = useTranslation();
  const { MapView } = useGateways();
  const windowSize = useWindowDimensions();
  const [hasTileFailure, setHasTileFailure] = useState(false);
  const [shownPosition, setShownPosition] = useState(position);
  const positionRegion = scaleRegion(buildRegion(position, windowSize), ZOOM_IN_FACTOR);
  const [cameraRegion, setCameraRegion] = useState(positionRegion);

  if (position.lat !== shownPosition.lat || position.lng !== shownPosition.lng) {
    setShownPosition(position);
    setCameraRegion(positionRegion);
  }

  function reportCenter({ lat, lng }: MapRegion, isGesture: boolean) {
    if (!isGesture) return;
    const center = { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
    setShownPosition(center);
    onChange(center);
  }

  return (
    <View className="h-48 items-center justify-center overflow-hidden rounded-card bg-secondary">
      <MapView
        cameraRegion={cameraRegion}
        markers={[]}
        verticalPadding={0}
        onRegionChange={reportCenter}
        onTileFailureChange={setHasTileFailure}
      />
      {/* The bottom padding puts the pin's tip at the map's center. */}
      <View style={{ pointerEvents: "none", paddingBottom: hasTileFailure ? 0 : PIN_SIZE }}>
        {hasTileFailure ? (
          <Text color="muted">{t("map.tileFailure")}</Text>
        ) : (
          <Illustration name="pin" size={PIN_SIZE} />
        )}
      </View>
    </View>
  );
}
