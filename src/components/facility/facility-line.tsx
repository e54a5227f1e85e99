import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import type { FacilitySummary } from "@/api/generated";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/providers/layout";

export function FacilityThumbnail({ facility }: { facility: FacilitySummary }) {
  const { isStacked } = useLayout();
  return <FacilityPhoto photoId={facility.photos[0]} category={facility.category} width={isStacked ? 40 : 56} />;
}

type FacilityLineProps = PropsWithChildren<{ facility: FacilitySummary; trailing?: ReactNode }>;

/** A facility's thumbnail and name, with children below the name. */
export function FacilityLine({ facility, trailing, children }: FacilityLineProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <FacilityThumbnail facility={facility} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="cardTitle" numberOfLines={2}>
          {facility.name}
        </Text>
        {children}
      </View>
      {trailing}
    </View>
  );
}
