import { useRef, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import type { MapViewProps } from "@/gateways/types";
import type { Position } from "@/lib/geo";
import { type MapRegion, scaleRegion } from "@/lib/map-region";
import { usePalette } from "@/providers/theme";

const PATTERN_ANCHOR = { lat: 35.664, lng: 139.6935 };
const PATTERN_LNG_DELTA = 0.016;

/** Returns where position is on a map of the given size that shows region. */
function projectPosition(position: Position, region: MapRegion, size: { width: number; height: number }) {
  return {
    x: (0.5 + (position.lng - region.lng) / region.lngDelta) * size.width,
    y: (0.5 - (position.lat - region.lat) / region.latDelta) * size.height,
  };
}

function StreetPattern({ x, y, scale }: { x: number; y: number; scale: number }) {
  const palette = usePalette();
  return (
    <svg width="100%" height="100%" style={{ background: palette.secondary }}>
      <pattern
        id="streets"
        width="600"
        height="600"
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(-17) scale(${scale / 600})`}
      >
        <path
          stroke={palette.card}
          strokeWidth="4"
          d="M70 0v600M135 0v600M205 0v600M360 0v600M440 0v600M520 0v600M598 0v600M0 2h600M0 80h600M0 150h600M0 240h600M0 390h600M0 455h600M0 530h600"
        />
        <path stroke={palette.card} strokeWidth="13" d="M285 0v600M0 315h600" />
        <rect x="74" y="84" width="127" height="152" rx="10" fill={palette["success-soft"]} />
      </pattern>
      <rect width="100%" height="100%" fill="url(#streets)" />
    </svg>
  );
}

/** A schematic map: drag to pan, and use the wheel or the buttons to zoom. */
export function FakeMapView({ cameraRegion, markers, onRegionChange, onPress }: MapViewProps) {
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(windowSize.height);
  const [movement, setMovement] = useState<{ from: MapRegion; to: MapRegion }>();
  const hasDraggedRef = useRef(false);
  const region = movement?.from === cameraRegion ? movement.to : cameraRegion;

  function moveMap(nextRegion: MapRegion) {
    setMovement({ from: cameraRegion, to: nextRegion });
    onRegionChange(nextRegion, true);
  }

  function dragMap({ buttons, movementX, movementY }: React.PointerEvent) {
    hasDraggedRef.current = buttons !== 0;
    if (buttons === 0) return;
    const lat = region.lat + (movementY / windowSize.height) * region.latDelta;
    moveMap({ ...region, lat, lng: region.lng - (movementX / windowSize.width) * region.lngDelta });
  }

  return (
    <View
      className="absolute inset-0 overflow-hidden"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={{ height: windowSize.height, marginTop: (height - windowSize.height) / 2 }}>
        <div
          style={{ flex: 1, cursor: "grab", touchAction: "none" }}
          onPointerDown={() => (hasDraggedRef.current = false)}
          onPointerMove={dragMap}
          onWheel={({ deltaY }) => moveMap(scaleRegion(region, Math.exp(deltaY / 500)))}
          onClick={() => !hasDraggedRef.current && onPress?.()}
        >
          <StreetPattern
            {...projectPosition(PATTERN_ANCHOR, region, windowSize)}
            scale={(PATTERN_LNG_DELTA / region.lngDelta) * windowSize.width}
          />
        </div>
        {markers.map(({ key, position, zIndex, label, content, onPress: onMarkerPress }) => {
          const { x, y } = projectPosition(position, region, windowSize);
          const style = { position: "absolute", left: x, top: y, zIndex, transform: "translate(-50%, -50%)" } as const;
          return (
            <Pressable
              key={key}
              role={onMarkerPress ? "button" : "img"}
              aria-label={label}
              style={style}
              onPress={onMarkerPress}
            >
              {content}
            </Pressable>
          );
        })}
      </View>
      <View className="absolute right-5 top-1/2 -mt-12 gap-2">
        <IconButton icon="add" label="Zoom in" onPress={() => moveMap(scaleRegion(region, 0.5))} />
        <IconButton icon="subtract" label="Zoom out" onPress={() => moveMap(scaleRegion(region, 2))} />
      </View>
    </View>
  );
}
