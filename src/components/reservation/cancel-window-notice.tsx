import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { Callout } from "@/components/ui/callout";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { formatTime } from "@/lib/japan-time";

export function CancelWindowNotice({ reservation }: { reservation: ReservationRead }) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();

  if (!reservation.is_upcoming) return null;
  if (reservation.can_cancel) {
    return (
      <Text variant="detail" color="muted" className="text-center">
        {t("reservation.deadline", { time: formatCompactDateTime(reservation.cancel_deadline) })}
      </Text>
    );
  }
  const message = t("reservation.lateMessage", {
    time: formatTime(reservation.cancel_deadline),
    facility: reservation.facility.name,
  });
  return <Callout tone="warning" icon="clock" title={t("reservation.lateTitle")} message={message} />;
}
