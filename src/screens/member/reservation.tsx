import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { useReservationQuery } from "@/api/reservations";
import { CancelWindowNotice } from "@/components/reservation/cancel-window-notice";
import { ReservationActions } from "@/components/reservation/reservation-actions";
import { ReservationReceipt } from "@/components/reservation/reservation-receipt";
import { Callout } from "@/components/ui/callout";
import { HeroCard } from "@/components/ui/hero-card";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { useCountdownText } from "@/hooks/use-countdown-text";
import { useDateFormat } from "@/hooks/use-date-format";
import { formatTime, getJapanDate } from "@/lib/japan-time";
import type { ScreenProps } from "@/navigation/types";

function ReservationHero({ reservation }: { reservation: ReservationRead }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const countdownText = useCountdownText(reservation.starts_at);

  return (
    <HeroCard
      tone={reservation.is_upcoming ? "primary" : "inactive"}
      illustration={CATEGORY_TRAITS[reservation.facility.category].illustration}
    >
      <Text variant="label" weight="bold" color="on-primary">
        {formatRelativeDate(getJapanDate(reservation.starts_at), "long")}
      </Text>
      <Text variant="display" color="on-primary">
        {formatTime(reservation.starts_at)}
      </Text>
      <Text weight="medium" color="on-primary">
        {reservation.is_upcoming ? countdownText : t(`status.${reservation.status}`)}
      </Text>
    </HeroCard>
  );
}

export function ReservationScreen({ route }: ScreenProps<"Reservation">) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);

  return (
    <Screen
      header={<TopBar title={t("reservation.title")} />}
      footer={reservationQuery.data && <ReservationActions reservation={reservationQuery.data} />}
      onRefresh={reservationQuery.refetch}
    >
      <QueryView query={reservationQuery} skeleton={<HeroSkeleton />}>
        {(reservation) => (
          <>
            <ReservationHero reservation={reservation} />
            {reservation.is_upcoming && reservation.status === "pending" && (
              <Callout
                tone="warning"
                icon="clock"
                title={t("reservation.requestedTitle")}
                message={t("reservation.requestedMessage")}
              />
            )}
            <ReservationReceipt reservation={reservation} />
            <CancelWindowNotice reservation={reservation} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
