import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { ListRow } from "@/components/ui/list-row";
import { VisitReceipt } from "@/components/visit/visit-receipt";
import { useCountdownText } from "@/hooks/use-countdown-text";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyFormat } from "@/hooks/use-party-format";

type ReservationReceiptProps = { reservation: ReservationRead; showsStartTime?: boolean };

export function ReservationReceipt({ reservation, showsStartTime = false }: ReservationReceiptProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const formatParty = usePartyFormat(reservation.facility.category);
  const countdownText = useCountdownText(reservation.starts_at);
  const startText = formatDateTime(reservation.starts_at, "medium");

  return (
    <VisitReceipt visit={reservation} codeLabel={t("reservation.code")}>
      {showsStartTime && <ListRow icon="calendar" title={startText} subtitle={countdownText} />}
      <ListRow icon="party" title={formatParty(reservation.party_size)} subtitle={reservation.menu_item_name} />
    </VisitReceipt>
  );
}
