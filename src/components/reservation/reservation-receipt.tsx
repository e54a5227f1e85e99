import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { ListRow } from "@/components/ui/list-row";
import { VisitReceipt } from "@/components/visit/visit-receipt";
import { useCountdownText } from "@/hooks/use-countdown-text";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyFormat } from "@/hooks/use-party-format";
import { formatTime, getJapanDate } from "@/lib/japan-time";
import { joinDetails } from "@/lib/strings";

type ReservationReceiptProps = { reservation: ReservationRead; showsStartTime?: boolean };

export function ReservationReceipt({ reservation, showsStartTime = false }: ReservationReceiptProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatParty = usePartyFormat(reservation.facility.category);
  const countdownText = useCountdownText(reservation.starts_at);
  const startText = joinDetails(
    formatDate(getJapanDate(reservation.starts_at), "long"),
    formatTime(reservation.starts_at),
  );

  return (
    <VisitReceipt visit={reservation} codeLabel={t("reservation.code")}>
      {showsStartTime && <ListRow icon="calendar" title={startText} subtitle={countdownText} />}
      <ListRow icon="party" title={formatParty(reservation.party_size)} subtitle={reservation.menu_item_name} />
    </VisitReceipt>
  );
}
