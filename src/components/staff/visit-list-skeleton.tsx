import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { SkeletonBlock, SkeletonText } from "@/components/ui/skeleton";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";

/** The shape of a list of StaffReservationCard or StaffOrderCard. */
export function VisitListSkeleton({ detailLineCount = 1 }: { detailLineCount?: number }) {
  return (
    <ListSkeleton rowCount={4}>
      <SkeletonBlock className="mb-3 mt-1 h-6 w-28" />
      <Card className="gap-4 p-3.5">
        <View className="flex-row">
          <SkeletonText />
          <SkeletonBlock className="h-6 w-16" />
        </View>
        {Array.from({ length: detailLineCount }, (_, index) => (
          <SkeletonBlock key={index} className="h-3 w-1/2" />
        ))}
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-11 w-20" />
          <SkeletonBlock className="h-11 flex-1" />
        </View>
      </Card>
    </ListSkeleton>
  );
}
