import { View } from "react-native";

import type { Visit } from "@/api/history";
import { PressableCard } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { VisitSummary } from "@/components/visit/visit-summary";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenVisit } from "@/hooks/use-open-visit";
import { useVisitSummary } from "@/hooks/use-visit-summary";
import { getJapanDate } from "@/lib/japan-time";
import { joinDetails } from "@/lib/strings";
import { getVisitTime } from "@/lib/visits";

export function UpcomingVisitCard({ visit }: { visit: Visit }) {
  const { formatDate, formatDateTime } = useDateFormat();
  const { detail } = useVisitSummary(visit);
  const openVisit = useOpenVisit();
  const visitTime = getVisitTime(visit);

  return (
    <PressableCard className="flex-row items-center gap-3 p-3" onPress={() => openVisit(visit.kind, visit.id)}>
      <View className="min-h-[54px] min-w-[54px] items-center justify-center rounded-cell bg-primary-soft px-1">
        <Text variant="caption" weight="bold" color="link" className="uppercase">
          {formatDate(getJapanDate(visitTime), "shortMonth")}
        </Text>
        <Text variant="section">{formatDate(getJapanDate(visitTime), "day")}</Text>
      </View>
      <VisitSummary visit={visit}>
        <Text variant="detail" color="muted">
          {joinDetails(formatDateTime(visitTime, "weekdayInline"), detail)}
        </Text>
      </VisitSummary>
    </PressableCard>
  );
}
