import { View } from "react-native";

import type { Visit } from "@/api/history";
import { FacilityLine } from "@/components/facility/facility-line";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { hasPastVisitActions, PastVisitActions } from "@/components/visit/past-visit-actions";
import { StatusBadge } from "@/components/visit/status-badge";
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
      <Touchable onPress={() => openVisit(visit.kind, visit.id)}>
        <FacilityLine
          facility={visit.facility}
          trailing={<StatusBadge status={visit.kind === "ticket" && visit.is_expired ? "expired" : visit.status} />}
        >
          <View className="max-w-full flex-row items-center gap-1">
            <Icon name={icon} size={13} color="muted" />
            <Text variant="detail" color="muted" className="shrink">
              {joinDetails(timeText, detail)}
            </Text>
          </View>
        </FacilityLine>
      </Touchable>
      {hasPastVisitActions(visit) && (
        <View className="pb-3">
          <PastVisitActions visit={visit} size="small" />
        </View>
      )}
    </Card>
  );
}
