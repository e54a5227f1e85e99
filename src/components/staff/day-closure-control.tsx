import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { StaffDay } from "@/api/generated";
import { useUpdateDayMutation } from "@/api/staff-slots";
import { AffectedReservations } from "@/components/staff/affected-reservations";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDateFormat } from "@/hooks/use-date-format";
import { bindAction } from "@/lib/action-button";
import { listActiveReservations } from "@/lib/slots";

function CloseDayButton({ date, day }: { date: string; day: StaffDay }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const updateMutation = useUpdateDayMutation(date);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        className="flex-1"
        label={t("slots.closeDay")}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("slots.closeDayTitle", { date: formatDate(date, "medium") })}
          message={t("slots.closeDayMessage")}
          confirmButton={{ label: t("slots.closeDay"), ...bindAction(updateMutation, true) }}
          dismissLabel={t("slots.keepOpen")}
          onClose={() => setIsConfirming(false)}
        >
          <AffectedReservations reservations={day.items.flatMap(listActiveReservations)} />
        </ConfirmSheet>
      )}
    </>
  );
}

export function DayClosureControl({ date, day }: { date: string; day: StaffDay }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateDayMutation(date);

  if (!day.is_closed) return <CloseDayButton date={date} day={day} />;
  return (
    <Button
      variant="secondary"
      className="flex-1"
      label={t("slots.reopenDay")}
      {...bindAction(updateMutation, false)}
    />
  );
}
