import { View } from "react-native";

import type { Category, FacilityListing } from "@/api/generated";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { SHADOWS } from "@/constants/theme";
import type { MapMarker } from "@/gateways/types";
import type { Position } from "@/lib/geo";
import { joinClasses } from "@/lib/strings";

type PinAppearance = "compact" | "labeled" | "selected";

const Z_INDEXES = { compact: 1, user: 2, labeled: 3, selected: 4 };

function FacilityPin({
  category,
  distanceText,
  appearance,
}: {
  category: Category;
  distanceText: string;
  appearance: PinAppearance;
}) {
  const isSelected = appearance === "selected";

  // The map clips a marker to its bounds, so the padding leaves room for the shadow.
  return (
    <View className="p-1.5" collapsable={false}>
      <View
        style={SHADOWS.pin}
        className={joinClasses(
          "flex-row items-center rounded-full border p-1",
          isSelected ? "border-foreground bg-foreground" : "border-border bg-card",
        )}
      >
        <Illustration name={CATEGORY_TRAITS[category].illustration} size={22} />
        {appearance !== "compact" && distanceText !== "" && (
          <Text
            variant="detail"
            weight="bold"
            color={isSelected ? "background" : "foreground"}
            className="px-1.5"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {distanceText}
          </Text>
        )}
      </View>
    </View>
  );
}

export function buildFacilityMarker(
  facility: FacilityListing,
  distanceText: string,
  appearance: PinAppearance,
  onPress: () => void,
): MapMarker {
  return {
    key: `${facility.id} ${appearance} ${distanceText}`,
    position: facility,
    zIndex: Z_INDEXES[appearance],
    label: distanceText ? `${facility.name}, ${distanceText}` : facility.name,
    content: <FacilityPin category={facility.category} distanceText={distanceText} appearance={appearance} />,
    onPress,
  };
}

export function buildUserMarker(position: Position, label: string): MapMarker {
  const content = (
    <View collapsable={false} className="h-12 w-12 items-center justify-center rounded-full bg-info/20">
      <View className="h-5 w-5 rounded-full border-[3px] border-on-inverse bg-info" />
    </View>
  );
  return { key: "user", position, zIndex: Z_INDEXES.user, label, content };
}
