import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { useCancelReservationMutation } from "@/api/reservations";
import { CallButton } from "@/components/facility/call-button";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps, ButtonRow } from "@/components/ui/button";
import { CancelVisitButton } from "@/components/visit/cancel-visit-button";
import { PastVisitActionBar } from "@/components/visit/past-visit-actions";

export function ReservationChangeButtons({
  reservation,
  size,
}: {
  reservation: ReservationRead;
  size?: ButtonProps["size"];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelMutation = useCancelReservationMutation(reservation.id);

  return (
    <ButtonRow>
      <CancelVisitButton
        visit={reservation}
        mutation={cancelMutation}
        variant="secondary"
        size={size}
        className="min-w-[38%] grow"
        label={t(size === "small" ? "reservation.cancelConfirm" : "common.cancel")}
      />
      <Button
        className="min-w-[38%] grow"
        label={t("common.change")}
        size={size}
        variant={size === "small" ? "secondary" : "primary"}
        requiresConnection
        onPress={() => navigation.navigate("Reschedule", { reservationId: reservation.id })}
      />
    </ButtonRow>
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
