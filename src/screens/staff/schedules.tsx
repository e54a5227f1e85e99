import { useTranslation } from "react-i18next";

import type { ScheduleRead } from "@/api/generated";
import { useSchedulesQuery } from "@/api/staff-slots";
import { SingleActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { RowGroup } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { WEEKDAYS } from "@/constants/weekdays";
import { joinDetails } from "@/lib/strings";
import type { ScreenProps } from "@/navigation/types";

function ScheduleRow({ schedule, onPress }: { schedule: ScheduleRead; onPress: () => void }) {
  const { t } = useTranslation();
  const isDaily = schedule.weekdays.length === WEEKDAYS.length;
  const title = isDaily
    ? t("schedules.everyDay")
    : joinDetails(...schedule.weekdays.map((weekday) => t(`weekdays.${weekday}.short`)));
  const subtitle = joinDetails(
    `${schedule.first_start_time}–${schedule.last_start_time}`,
    t("schedules.everyMinutes", { minutes: schedule.interval_minutes }),
    t("slots.capacityCount", { count: schedule.capacity }),
  );

  return <ListRow icon="schedule" title={title} subtitle={subtitle} onPress={onPress} />;
}

export function SchedulesScreen({ navigation }: ScreenProps<"Schedules">) {
  const { t } = useTranslation();
  const schedulesQuery = useSchedulesQuery();

  const footer = (
    <SingleActionBar icon="add" label={t("schedules.new")} onPress={() => navigation.navigate("ScheduleEditor")} />
  );

  return (
    <Screen header={<TopBar title={t("schedules.title")} />} footer={footer} onRefresh={schedulesQuery.refetch}>
      <QueryView query={schedulesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(schedules) =>
          schedules.length === 0 ? (
            <EmptyState
              illustration="calendar"
              title={t("schedules.emptyTitle")}
              message={t("schedules.emptyMessage")}
            />
          ) : (
            <>
              <Callout tone="primary" illustration="calendar" message={t("schedules.horizonHint")} />
              <RowGroup>
                {schedules.map((schedule) => (
                  <ScheduleRow
                    key={schedule.id}
                    schedule={schedule}
                    onPress={() => navigation.navigate("ScheduleEditor", { schedule })}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
