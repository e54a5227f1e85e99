import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { Visit } from "@/api/history";
import { Text } from "@/components/ui/text";
import { StatusBadge } from "@/components/visit/status-badge";
import { getDisplayedStatus } from "@/lib/tickets";
import { useLayout } from "@/providers/layout";

/** The facility's name with children below it, and the visit's status beside them or, in the compact layout, below. */
export function VisitSummary({ visit, children }: PropsWithChildren<{ visit: Visit }>) {
  const { isCompact } = useLayout();
  const badge = <StatusBadge status={visit.kind === "ticket" ? getDisplayedStatus(visit) : visit.status} />;

  return (
    <>
      <View className="flex-1 items-start gap-0.5">
        <Text variant="cardTitle" numberOfLines={2}>
          {visit.facility.name}
        </Text>
        {children}
        {isCompact && <View className="pt-0.5">{badge}</View>}
      </View>
      {!isCompact && badge}
    </>
  );
}
