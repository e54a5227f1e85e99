import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSchedulesQuery } from "@/api/staff-slots";
import type { ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

type EmptyDayProps = { date: string; hasSlots: boolean; setupVariant: ButtonProps["variant"] };

/** A day without reservations. It suggests a schedule only to a facility that has none. */
export function EmptyDay({ date, hasSlots, setupVariant }: EmptyDayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNoSchedule = useSchedulesQuery().data?.length === 0;

  if (!hasSlots && hasNoSchedule) {
    return (
      <EmptyState
        illustration="calendar"
        title={t("slots.emptyTitle")}
        message={t("schedules.emptyMessage")}
        action={{ variant: setupVariant, label: t("schedules.title"), onPress: () => navigation.navigate("Schedules") }}
      />
    );
  }

  return (
    <EmptyState
      illustration="calendar"
      title={t(hasSlots ? "staffReservations.emptyTitle" : "slots.emptyTitle")}
      message={t(hasSlots ? "staffReservations.emptyMessage" : "staffReservations.noSlotsMessage")}
      action={{
        variant: "secondary",
        label: t("staffReservations.editSlots"),
        onPress: () => navigation.navigate("DaySlots", { date }),
      }}
    />
  );
}
