import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { MINUTE_MS } from "@/lib/japan-time";
import { showToast } from "@/lib/toast";
import { useGateways } from "@/providers/gateways";

// A slot has no end time. The user can change this one in the calendar's form.
const EVENT_DURATION_MS = 60 * MINUTE_MS;

export function AddToCalendarButton({ reservation }: { reservation: ReservationRead }) {
  const { t } = useTranslation();
  const { calendar } = useGateways();
  const { facility, starts_at, status, code } = reservation;

  function openEventForm() {
    calendar
      .openEventForm({
        title: status === "pending" ? `${facility.name} (${t("status.pending")})` : facility.name,
        location: facility.address,
        notes: `${t("reservation.code")}: ${code}`,
        startDate: new Date(starts_at),
        endDate: new Date(Date.parse(starts_at) + EVENT_DURATION_MS),
      })
      .catch(() => showToast({ kind: "error", title: t("reservation.calendarFailed") }));
  }

  return (
    <Button
      variant="secondary"
      className="grow"
      icon="calendarAdd"
      label={t("reservation.addToCalendar")}
      onPress={openEventForm}
    />
  );
}
