import { useNavigation } from "@react-navigation/native";
import { type PressableProps, View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { FacilityBadges } from "@/components/facility/facility-badges";
import { FacilityByline } from "@/components/facility/facility-byline";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { PressableCard } from "@/components/ui/card";
import { SkeletonBlock, SkeletonCard } from "@/components/ui/skeleton";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { Text } from "@/components/ui/text";
import type { Position } from "@/lib/geo";
import { useLayout } from "@/providers/layout";

type FacilityCardProps = PressableProps & { facility: FacilityListing; origin: Position | null };

export function FacilityCard({ facility, origin, ...pressableProps }: FacilityCardProps) {
  const navigation = useNavigation();
  const { isCompact } = useLayout();

  return (
    <PressableCard
      testID="facility-card"
      className="gap-1.5 p-3"
      onPress={() => navigation.navigate("Facility", { facilityId: facility.id })}
      {...pressableProps}
    >
      <View className="flex-row items-center gap-3">
        <FacilityPhoto photoId={facility.photos[0]} category={facility.category} width={isCompact ? 48 : 96} />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {facility.name}
          </Text>
          <FacilityByline facility={facility} origin={origin} />
          {!isCompact && <FacilityBadges facility={facility} />}
        </View>
      </View>
      {isCompact && <FacilityBadges facility={facility} />}
    </PressableCard>
  );
}

export function FacilityListSkeleton({ hasHeading }: { hasHeading?: boolean }) {
  const { isCompact } = useLayout();

  return (
    <ListSkeleton hasHeading={hasHeading}>
      <SkeletonCard imageClass={isCompact ? "h-12 w-12" : "h-24 w-24"}>
        <SkeletonBlock className="h-6 w-1/2" />
      </SkeletonCard>
    </ListSkeleton>
  );
}
