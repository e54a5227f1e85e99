import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { Badge } from "@/components/ui/badge";
import { useDateFormat } from "@/hooks/use-date-format";
import { joinDetails } from "@/lib/strings";

function WaitBadge({ facility }: { facility: FacilityListing }) {
  const { t } = useTranslation();
  const { waiting_count: total, estimated_wait_minutes: minutes } = facility;

  if (facility.queue_paused) return <Badge icon="pause" label={t("queue.paused")} />;
  if (total === 0) return <Badge tone="success" icon="clock" label={t("queue.noWait")} />;
  return (
    <Badge
      tone="warning"
      icon="clock"
      label={joinDetails(t("queue.waitingCount", { total }), t("common.minutes", { minutes }))}
    />
  );
}

export function FacilityBadges({ facility }: { facility: FacilityListing }) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();

  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {facility.is_open === true && <Badge tone="success" label={t("facility.open")} />}
      {facility.is_open === false && <Badge label={t("facility.closed")} />}
      {facility.is_open === null && <Badge label={t("facility.hoursUnknown")} />}
      {facility.queue_enabled && facility.is_open !== false && <WaitBadge facility={facility} />}
      {facility.next_slot_at && (
        <Badge
          tone="info"
          icon="reservable"
          label={t("facility.nextSlot", { time: formatCompactDateTime(facility.next_slot_at) })}
        />
      )}
      {facility.takeout_enabled && <Badge icon="takeout" label={t("takeout.title")} />}
    </View>
  );
}
