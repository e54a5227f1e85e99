import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { StaffDay } from "@/api/generated";
import { useStaffFacilityQuery } from "@/api/staff-facility";
import { useStaffDayQuery } from "@/api/staff-reservations";
import { DayWithoutReservations, DayWithoutSlots } from "@/components/staff/empty-day";
import { FeatureOffNotice } from "@/components/staff/feature-off-notice";
import { PendingBanner } from "@/components/staff/pending-banner";
import { SlotOccupancy } from "@/components/staff/slot-occupancy";
import { StaffDatePicker } from "@/components/staff/staff-date-picker";
import { StaffHeading } from "@/components/staff/staff-heading";
import { StaffReservationCard } from "@/components/staff/staff-reservation-card";
import { VisitListSkeleton } from "@/components/staff/visit-list-skeleton";
import { Button } from "@/components/ui/button";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useToday } from "@/stores/clock";

/** One row for each reservation. The first row of a slot also carries the slot, for its heading. */
function listRows(day: StaffDay) {
  return day.items.flatMap((slot) =>
    slot.reservations.map((reservation, index) => ({
      id: reservation.id,
      reservation,
      headingSlot: index === 0 && slot,
    })),
  );
}

export function StaffReservationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [chosenDate, setDate] = useState<string>();
  const date = chosenDate ?? today;
  const dayQuery = useStaffDayQuery(date);
  const hasSlots = Boolean(dayQuery.data?.items.length);
  // While reservations are off, turning them on is the main action.
  const mainVariant = useStaffFacilityQuery().data?.reserve_enabled === false ? "secondary" : "primary";
  useRefetchOnFocus("staff-reservations");

  const title = (
    <StaffHeading title={t("tabs.reservations")}>
      <Button
        size="small"
        variant={mainVariant}
        icon="add"
        label={t("common.add")}
        requiresConnection
        onPress={() => navigation.navigate("PhoneReservation", { date: date > today ? date : undefined })}
      />
    </StaffHeading>
  );

  const header = (
    <>
      <FeatureOffNotice featureFlag="reserve_enabled" />
      <StaffDatePicker selectedDate={date} onSelect={setDate} />
      <PendingBanner />
    </>
  );

  return (
    <ScreenFrame>
      <QueryList
        query={{ ...dayQuery, data: dayQuery.data && listRows(dayQuery.data) }}
        title={title}
        header={header}
        renderItem={({ reservation, headingSlot }) => (
          <>
            {headingSlot && <SlotOccupancy slot={headingSlot} />}
            <StaffReservationCard reservation={reservation} />
          </>
        )}
        skeleton={<VisitListSkeleton />}
        emptyState={
          hasSlots ? <DayWithoutReservations date={date} /> : <DayWithoutSlots date={date} setupVariant={mainVariant} />
        }
      />
    </ScreenFrame>
  );
}
