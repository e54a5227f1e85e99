import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { type Stat, StatRow } from "@/components/ui/stat-row";
import { useDateFormat } from "@/hooks/use-date-format";
import { useWaitFormat } from "@/hooks/use-wait-format";
import { formatTime, getJapanDate } from "@/lib/japan-time";
import { useToday } from "@/stores/clock";

export function FacilityStats({ facility }: { facility: FacilityListing }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const { waitStat } = useWaitFormat(facility.estimated_wait_minutes);
  const stats: Stat[] = [];

  if (facility.queue_enabled && facility.is_open !== false) {
    stats.push(
      { value: String(facility.waiting_count), label: t(facility.queue_paused ? "queue.paused" : "queue.waiting") },
      waitStat,
    );
  }

  if (facility.next_slot_at) {
    const slotDate = getJapanDate(facility.next_slot_at);
    const label =
      slotDate === today
        ? t("facility.nextFreeSlot")
        : t("facility.nextSlotDate", { date: formatDate(slotDate, "short") });
    stats.push({ value: formatTime(facility.next_slot_at), label });
  }

  if (stats.length === 0) return null;
  return (
    <View className="rounded-card bg-primary-soft py-3">
      <StatRow stats={stats} />
    </View>
  );
}
