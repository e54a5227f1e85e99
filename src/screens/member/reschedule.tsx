import { useTranslation } from "react-i18next";

import { useRescheduleMutation, useReservationQuery } from "@/api/reservations";
import { RescheduleForm } from "@/components/reservation/reschedule-form";
import { ReservationFormSkeleton } from "@/components/reservation/slot-skeletons";
import { Callout } from "@/components/ui/callout";
import { QueryScreen } from "@/components/ui/query-screen";
import type { ScreenProps } from "@/navigation/types";

export function RescheduleScreen({ route: { params } }: ScreenProps<"Reschedule">) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(params.reservationId);
  const rescheduleMutation = useRescheduleMutation(params.reservationId);

  return (
    <QueryScreen title={t("reschedule.title")} query={reservationQuery} skeleton={<ReservationFormSkeleton />}>
      {(reservation) => (
        <RescheduleForm
          reservation={reservation}
          category={reservation.facility.category}
          mutation={rescheduleMutation}
        >
          {!reservation.facility.auto_confirm && (
            <Callout tone="info" icon="about" message={t("reschedule.needsConfirmation")} />
          )}
        </RescheduleForm>
      )}
    </QueryScreen>
  );
}
