import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScheduleInput } from "@/api/generated";
import { CellGrid } from "@/components/ui/cell-grid";
import { GroupHeading } from "@/components/ui/headings";
import { Text } from "@/components/ui/text";
import { listStartTimes } from "@/lib/schedules";

export function SchedulePreview({ schedule }: { schedule: ScheduleInput }) {
  const { t } = useTranslation();
  const startTimes = listStartTimes(schedule);

  return (
    <>
      <GroupHeading title={t("schedules.slotsPerDay", { count: startTimes.length })} />
      <CellGrid>
        {startTimes.map((time) => (
          <View key={time} accessible className="items-center rounded-cell border border-border bg-card py-2">
            <Text variant="cardTitle">{time}</Text>
            <Text variant="caption" color="muted">
              {t("slots.capacityCount", { count: schedule.capacity })}
            </Text>
          </View>
        ))}
      </CellGrid>
      <Text variant="detail" color="muted">
        {t("schedules.horizonHint")}
      </Text>
    </>
  );
}
