import { useTranslation } from "react-i18next";

import { usePendingReservationsQuery } from "@/api/staff-reservations";
import { StaffReservationCard } from "@/components/staff/staff-reservation-card";
import { VisitListSkeleton } from "@/components/staff/visit-list-skeleton";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeading } from "@/components/ui/headings";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useDateFormat } from "@/hooks/use-date-format";
import type { ScreenProps } from "@/navigation/types";

export function PendingReservationsScreen({ navigation }: ScreenProps<"PendingReservations">) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const pendingQuery = usePendingReservationsQuery();

  return (
    <ScreenFrame>
      <TopBar title={t("staffReservations.pendingTitle")} />
      <QueryList
        query={pendingQuery}
        getGroupTitle={(reservation) => formatDateTime(reservation.starts_at, "medium")}
        GroupTitle={SectionHeading}
        renderItem={(reservation) => <StaffReservationCard reservation={reservation} />}
        skeleton={<VisitListSkeleton />}
        emptyState={
          <EmptyState
            illustration="check"
            title={t("staffReservations.noPendingTitle")}
            message={t("staffReservations.noPendingMessage")}
            action={{ label: t("staffReservations.backToList"), onPress: navigation.goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
