import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReservationRead } from "@/api/generated";
import { useCancelReservationMutation } from "@/api/reservations";
import { CallButton } from "@/components/facility/call-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { PastVisitActionBar } from "@/components/visit/past-visit-actions";
import { useDateFormat } from "@/hooks/use-date-format";
import { joinDetails } from "@/lib/strings";
import { showSuccessToast } from "@/lib/toast";

export function ReservationChangeButtons({
  reservation,
  size,
}: {
  reservation: ReservationRead;
  size?: ButtonProps["size"];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const cancelMutation = useCancelReservationMutation(reservation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const { facility } = reservation;

  function cancelReservation() {
    cancelMutation.mutate(undefined, { onSuccess: () => showSuccessToast(t("reservation.cancelled")) });
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="secondary"
        size={size}
        className="flex-1"
        label={t("common.cancel")}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <Button
        className="flex-1"
        label={t("common.change")}
        size={size}
        variant={size === "small" ? "secondary" : "primary"}
        requiresConnection
        onPress={() => navigation.navigate("Reschedule", { reservationId: reservation.id })}
      />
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
    </View>
  );
}

export function ReservationActionBar({ reservation }: { reservation: ReservationRead }) {
  const { phone } = reservation.facility;

  if (!reservation.is_upcoming) return <PastVisitActionBar visit={reservation} />;
  if (reservation.can_cancel) {
    return (
      <ActionBar requiresConnection>
        <ReservationChangeButtons reservation={reservation} />
      </ActionBar>
    );
  }
  return phone ? (
    <ActionBar>
      <CallButton phone={phone} />
    </ActionBar>
  ) : null;
}
