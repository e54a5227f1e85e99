import { useTranslation } from "react-i18next";

import { useSchedulesQuery } from "@/api/staff-slots";
import { ScheduleCard, ScheduleListSkeleton } from "@/components/staff/schedule-card";
import { SingleActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import type { ScreenProps } from "@/navigation/types";

export function SchedulesScreen({ navigation }: ScreenProps<"Schedules">) {
  const { t } = useTranslation();
  const schedulesQuery = useSchedulesQuery();

  const footer = (
    <SingleActionBar icon="add" label={t("schedules.new")} onPress={() => navigation.navigate("ScheduleEditor")} />
  );

  return (
    <Screen header={<TopBar title={t("schedules.title")} />} footer={footer} onRefresh={schedulesQuery.refetch}>
      <QueryView query={schedulesQuery} skeleton={<ScheduleListSkeleton />}>
        {(schedules) =>
          schedules.length === 0 ? (
            <EmptyState
              illustration="calendar"
              title={t("schedules.emptyTitle")}
              message={t("schedules.emptyMessage")}
            />
          ) : (
            <>
              {schedules.map((schedule) => (
                <ScheduleCard
                  key={schedule.id}
                  schedule={schedule}
                  onPress={() => navigation.navigate("ScheduleEditor", { schedule })}
                />
              ))}
              <Callout tone="primary" illustration="calendar" message={t("schedules.horizonHint")} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
