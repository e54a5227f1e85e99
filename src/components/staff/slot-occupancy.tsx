import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SlotRead } from "@/api/generated";
import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import { formatTime } from "@/lib/japan-time";

export function SlotOccupancy({ slot: { starts_at, booked, capacity, is_closed } }: { slot: SlotRead }) {
  const { t } = useTranslation();

  return (
    <View accessible role="heading" className="mt-1 flex-row flex-wrap items-center gap-x-3">
      <Text variant="section">{formatTime(starts_at)}</Text>
      <View className="h-1.5 min-w-6 grow overflow-hidden rounded-full bg-border">
        <View
          className="h-full rounded-full bg-foreground"
          style={{ width: `${(booked / Math.max(capacity, 1)) * 100}%` }}
        />
      </View>
      <Text variant="detail" color="muted">
        {t("staffReservations.occupancy", { booked, capacity })}
      </Text>
      {is_closed && <Badge tone="warning" label={t("slots.closed")} />}
    </View>
  );
}
