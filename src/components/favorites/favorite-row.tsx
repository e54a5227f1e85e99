import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { FacilityListing } from "@/api/generated";
import { FacilityCard } from "@/components/facility/facility-card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useIsOffline } from "@/stores/connection";
import { useLocationStore } from "@/stores/location";

const REMOVAL_THRESHOLD = 90;

export function FavoriteRow({ facility, onRemove }: { facility: FacilityListing; onRemove: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const position = useLocationStore((state) => state.position);
  // The touch that swipes the row would also press it.
  const [isSwiping, setIsSwiping] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);

  function removeRow() {
    // The list may show this same row again after Undo.
    swipeableRef.current?.reset();
    setIsSwiping(false);
    onRemove();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isOffline}
      rightThreshold={REMOVAL_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeRow}
      renderRightActions={() => (
        <View aria-hidden className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-danger-soft pr-6">
          <Icon name="delete" color="danger" />
          <Text weight="bold" color="danger">
            {t("common.remove")}
          </Text>
        </View>
      )}
    >
      <FacilityCard
        facility={facility}
        origin={position}
        disabled={isSwiping}
        accessibilityActions={isOffline ? [] : [{ name: "remove", label: t("favorites.remove") }]}
        onAccessibilityAction={onRemove}
      />
    </Swipeable>
  );
}
