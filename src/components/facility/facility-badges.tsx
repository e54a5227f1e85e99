import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { Badge } from "@/components/ui/badge";
import { useDateFormat } from "@/hooks/use-date-format";

export function FacilityBadges({ facility }: { facility: FacilityListing }) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();

  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {facility.is_open === true && <Badge tone="success" label={t("facility.open")} />}
      {facility.is_open === false && <Badge label={t("facility.closed")} />}
      {facility.is_open === null && <Badge label={t("facility.hoursUnknown")} />}
      {facility.next_slot_at && (
        <Badge
          tone="info"
          icon="reservable"
          label={t("facility.nextSlot", { time: formatCompactDateTime(facility.next_slot_at) })}
        />
      )}
    </View>
  );
}
