import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { useCancelReservationMutation } from "@/api/reservations";
import { CallButton } from "@/components/facility/call-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { useDateFormat } from "@/hooks/use-date-format";
import { joinDetails } from "@/lib/strings";
import { showSuccessToast } from "@/lib/toast";

export function ReservationActions({ reservation }: { reservation: ReservationRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const cancelMutation = useCancelReservationMutation(reservation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { facility } = reservation;

  function cancelReservation() {
    cancelMutation.mutate(undefined, { onSuccess: () => showSuccessToast(t("reservation.cancelled")) });
  }

  if (!reservation.is_upcoming) return null;
  if (!reservation.can_cancel) {
    return (
      facility.phone && (
        <ActionBar>
          <CallButton phone={facility.phone} />
        </ActionBar>
      )
    );
  }
  return (
    <ActionBar requiresConnection>
      <Button variant="danger" label={t("common.cancel")} requiresConnection onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t("reservation.cancelTitle")}
          message={joinDetails(facility.name, formatDateTime(reservation.starts_at, "medium"))}
          confirmButton={{
            label: t("reservation.cancelConfirm"),
            isBusy: cancelMutation.isPending,
            onPress: cancelReservation,
          }}
          dismissLabel={t("reservation.keep")}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ActionBar>
  );
}
