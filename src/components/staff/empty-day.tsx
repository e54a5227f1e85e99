import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useSchedulesQuery } from "@/api/staff-slots";
import type { ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";

function useEditSlotsAction(date: string): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    variant: "secondary",
    label: t("staffReservations.editSlots"),
    onPress: () => navigation.navigate("DaySlots", { date }),
  };
}

export function DayWithoutReservations({ date }: { date: string }) {
  const { t } = useTranslation();
  const editSlotsAction = useEditSlotsAction(date);

  return (
    <EmptyState
      illustration="calendar"
      title={t("staffReservations.emptyTitle")}
      message={t("staffReservations.emptyMessage")}
      action={editSlotsAction}
    />
  );
}

/** Suggests a schedule only to a facility that has none. */
export function DayWithoutSlots({ date, setupVariant }: { date: string; setupVariant: ButtonProps["variant"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editSlotsAction = useEditSlotsAction(date);
  const hasNoSchedule = useSchedulesQuery().data?.length === 0;
  const setupAction = {
    variant: setupVariant,
    label: t("schedules.title"),
    onPress: () => navigation.navigate("Schedules"),
  };

  return (
    <EmptyState
      illustration="calendar"
      title={t("slots.emptyTitle")}
      message={t(hasNoSchedule ? "schedules.emptyMessage" : "staffReservations.noSlotsMessage")}
      action={hasNoSchedule ? setupAction : editSlotsAction}
    />
  );
}
