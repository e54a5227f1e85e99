import { View } from "react-native";

import type { Visit } from "@/api/history";
import { FacilityThumbnail } from "@/components/facility/facility-line";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { hasPastVisitActions, PastVisitActions } from "@/components/visit/past-visit-actions";
import { VisitSummary } from "@/components/visit/visit-summary";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenVisit } from "@/hooks/use-open-visit";
import { useVisitSummary } from "@/hooks/use-visit-summary";
import { formatTime } from "@/lib/japan-time";
import { joinDetails } from "@/lib/strings";
import { getVisitTime } from "@/lib/visits";

export function HistoryCard({ visit }: { visit: Visit }) {
  const { formatDateTime } = useDateFormat();
  const { icon, detail } = useVisitSummary(visit);
  const openVisit = useOpenVisit();
  // A past visit is listed under its date.
  const timeText = visit.is_upcoming ? formatDateTime(getVisitTime(visit)) : formatTime(getVisitTime(visit));

  return (
    <Card className="px-3" testID="history-card">
      <Touchable className="flex-row items-center gap-3 py-3" onPress={() => openVisit(visit.kind, visit.id)}>
        <FacilityThumbnail facility={visit.facility} />
        <VisitSummary visit={visit}>
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name={icon} size={13} color="muted" />
            <Text variant="detail" color="muted" className="shrink">
              {joinDetails(timeText, detail)}
            </Text>
          </View>
        </VisitSummary>
      </Touchable>
      {hasPastVisitActions(visit) && (
        <View className="pb-3">
          <PastVisitActions visit={visit} size="small" />
        </View>
      )}
    </Card>
  );
}
