import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { FacilityCard } from "@/components/facility/facility-card";
import { FontScaleLimit } from "@/components/ui/text";
import { SHADOWS } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import type { Position } from "@/lib/geo";

type PinCardSheetProps = { facility: FacilityListing; origin: Position | null; onClose: () => void };

export function PinCardSheet({ facility, origin, onClose }: PinCardSheetProps) {
  const paddingBottom = useBottomInset();

  return (
    <BottomSheet
      enablePanDownToClose
      accessible={false}
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
    >
      <BottomSheetView style={{ paddingBottom }}>
        <View className="mx-4 my-3 rounded-card" style={SHADOWS.floating} onAccessibilityEscape={onClose}>
          <FontScaleLimit>
            <FacilityCard facility={facility} origin={origin} />
          </FontScaleLimit>
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}
