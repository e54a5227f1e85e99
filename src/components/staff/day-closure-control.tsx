import { useTranslation } from "react-i18next";

import type { StaffDay } from "@/api/generated";
import { useUpdateDayMutation } from "@/api/staff-slots";
import { AffectedReservations } from "@/components/staff/affected-reservations";
import { Button } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useDateFormat } from "@/hooks/use-date-format";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { listActiveReservations } from "@/lib/slots";

export function DayClosureControl({ date, day }: { date: string; day: StaffDay }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const updateMutation = useUpdateDayMutation(date);

  if (day.is_closed)
    return (
      <Button
        className="min-w-[45%] grow"
        label={t("slots.reopenDay")}
        {...buildActionButtonProps(updateMutation, false)}
      />
    );
  return (
    <ConfirmButton
      variant="secondary"
      className="min-w-[45%] grow"
      label={t("slots.closeDay")}
      requiresConnection
      sheet={{
        title: t("slots.closeDayTitle", { date: formatDate(date, "medium") }),
        message: t("slots.closeDayMessage"),
        confirmButton: { label: t("slots.closeDay"), ...buildActionButtonProps(updateMutation, true) },
        dismissLabel: t("slots.keepOpen"),
      }}
    >
      <AffectedReservations reservations={day.items.flatMap(listActiveReservations)} />
    </ConfirmButton>
  );
}
