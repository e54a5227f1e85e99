import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScheduleRead } from "@/api/generated";
import { WeekdayPill } from "@/components/staff/weekday-selector";
import { Card, PressableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { SkeletonBlock, SkeletonText } from "@/components/ui/skeleton";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { Text } from "@/components/ui/text";
import { WEEKDAYS } from "@/constants/weekdays";
import { joinDetails } from "@/lib/strings";

export function ScheduleCard({ schedule, onPress }: { schedule: ScheduleRead; onPress: () => void }) {
  const { t } = useTranslation();
  const weekdaysText =
    schedule.weekdays.length === WEEKDAYS.length
      ? t("schedules.everyDay")
      : schedule.weekdays.map((weekday) => t(`weekdays.${weekday}.name`)).join(", ");
  const timeRange = `${schedule.first_start_time}–${schedule.last_start_time}`;
  const detail = joinDetails(
    t("schedules.everyMinutes", { minutes: schedule.interval_minutes }),
    t("slots.capacityCount", { count: schedule.capacity }),
  );

  return (
    <PressableCard aria-label={joinDetails(weekdaysText, timeRange, detail)} className="gap-3 p-4" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="headline">{timeRange}</Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </View>
        <Icon name="forward" size={18} color="muted" />
      </View>
      <View className="flex-row gap-1">
        {WEEKDAYS.map((weekday) => (
          <WeekdayPill
            key={weekday}
            weekday={weekday}
            isSelected={schedule.weekdays.includes(weekday)}
            className="h-8 flex-1"
          />
        ))}
      </View>
    </PressableCard>
  );
}

export function ScheduleListSkeleton() {
  return (
    <ListSkeleton rowCount={3}>
      <Card className="gap-4 p-4">
        <SkeletonText />
        <SkeletonBlock radius="full" className="h-8" />
      </Card>
    </ListSkeleton>
  );
}
