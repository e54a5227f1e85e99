import { useTranslation } from "react-i18next";

import type { ReservationRead } from "@/api/generated";
import { useReservationQuery } from "@/api/reservations";
import { AddToCalendarButton } from "@/components/reservation/add-to-calendar-button";
import { CancelWindowNotice } from "@/components/reservation/cancel-window-notice";
import { ReservationActionBar } from "@/components/reservation/reservation-actions";
import { ReservationReceipt } from "@/components/reservation/reservation-receipt";
import { Callout } from "@/components/ui/callout";
import { HeroCard } from "@/components/ui/hero-card";
import { HeroFigure } from "@/components/ui/hero-figure";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroDetailSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { PointsNotice } from "@/components/visit/points-notice";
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
      <HeroFigure
        label={formatRelativeDate(getJapanDate(reservation.starts_at), "long")}
        value={formatTime(reservation.starts_at)}
        caption={reservation.is_upcoming ? countdownText : t(`status.${reservation.status}`)}
      />
    </HeroCard>
  );
}

export function ReservationScreen({ route }: ScreenProps<"Reservation">) {
  const { t } = useTranslation();
  const reservationQuery = useReservationQuery(route.params.reservationId);

  return (
    <Screen
      header={<TopBar title={t("reservation.title")} />}
      footer={reservationQuery.data && <ReservationActionBar reservation={reservationQuery.data} />}
      onRefresh={reservationQuery.refetch}
    >
      <QueryView query={reservationQuery} skeleton={<HeroDetailSkeleton rowCount={4} />}>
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
            {reservation.is_upcoming ? (
              <AddToCalendarButton reservation={reservation} />
            ) : (
              <PointsNotice visit={reservation} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
