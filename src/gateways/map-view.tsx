import { type PropsWithChildren, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import NativeMap, { type MapMarker as NativeMarker, Marker, PROVIDER_GOOGLE, type Region } from "react-native-maps";

import { hasMapsApiKey } from "@/constants/build-config";
import type { MapMarker, MapViewProps } from "@/gateways/types";
import type { MapRegion } from "@/lib/map-region";
import { useThemeName } from "@/providers/theme";

const TILE_TIMEOUT_MS = 10_000;
// Long enough for a marker's bundled image to load.
const MARKER_DRAWING_MS = 600;

function toNativeRegion({ lat, lng, latDelta, lngDelta }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta };
}

function fromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lng: longitude, latDelta: latitudeDelta, lngDelta: longitudeDelta };
}

/** The map redraws a tracked marker on every frame, so tracking stops once the content has been drawn. */
function StaticMarker({
  marker: { position, zIndex, label, onPress },
  children,
}: PropsWithChildren<{ marker: MapMarker }>) {
  const markerRef = useRef<NativeMarker>(null);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => {
      // Android stops tracking by itself after a few frames, which can be before the image has loaded.
      markerRef.current?.redraw();
      setIsTracking(false);
    }, MARKER_DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={zIndex}
      tracksViewChanges={isTracking}
      accessibilityLabel={label}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export function GoogleMapView({
  cameraRegion,
  markers,
  verticalPadding,
  onRegionChange,
  onPress,
  onTileFailureChange,
}: MapViewProps) {
  const themeName = useThemeName();
  const mapRef = useRef<NativeMap>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLoadedTiles, setHasLoadedTiles] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toNativeRegion(cameraRegion));
  }, [cameraRegion, isReady]);

  // The map has no event for a failed tile, so a timeout stands in for it.
  useEffect(() => {
    if (hasLoadedTiles) return onTileFailureChange(false);
    const timer = setTimeout(() => onTileFailureChange(true), hasMapsApiKey() ? TILE_TIMEOUT_MS : 0);
    return () => clearTimeout(timer);
  }, [hasLoadedTiles, onTileFailureChange]);

  // Mounting the map without a key crashes the app.
  if (!hasMapsApiKey()) return null;
  return (
    <NativeMap
      // Android reads userInterfaceStyle only when it creates the map.
      key={themeName}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={themeName}
      initialRegion={toNativeRegion(cameraRegion)}
      // Android throws if the padding is set before the map is ready.
      mapPadding={isReady ? { top: verticalPadding, bottom: verticalPadding, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasLoadedTiles(true)}
      onPress={({ nativeEvent }) => nativeEvent.action !== "marker-press" && onPress?.()}
      onRegionChangeComplete={(region, { isGesture }) => onRegionChange(fromNativeRegion(region), Boolean(isGesture))}
    >
      {markers.map((marker) => (
        <StaticMarker key={marker.key} marker={marker}>
          {marker.content}
        </StaticMarker>
      ))}
    </NativeMap>
  );
}
