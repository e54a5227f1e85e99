import { useTranslation } from "react-i18next";

import type { Category, DayAvailability } from "@/api/generated";
import { CallButton } from "@/components/facility/call-button";
import { AvailabilityLegend, AvailabilityMark } from "@/components/reservation/availability-mark";
import { SlotGrid } from "@/components/reservation/slot-grid";
import { SlotGridSkeleton, SlotPickerSkeleton } from "@/components/reservation/slot-skeletons";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DatePicker } from "@/components/ui/date-picker";
import { type CalendarDay } from "@/components/ui/date-strip";
import { QueryFallback, QueryView } from "@/components/ui/query-view";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyFormat } from "@/hooks/use-party-format";
import type { SlotSelectionState } from "@/hooks/use-slot-selection";
import { findNextAvailableDate, hasCapacity } from "@/lib/slots";

type SlotPickerProps = {
  selection: SlotSelectionState;
  category: Category;
  /** Offered when no date has capacity. */
  facilityPhone?: string | null;
};

function UnavailableDayCard({ selection, category, facilityPhone }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatParty = usePartyFormat(category);
  const days = selection.availabilityQuery.data ?? [];
  const mayFitSmallerParty = selection.partySize > 1 && days.some((day) => day.availability === "full");
  const nextDate = findNextAvailableDate(days, selection.date);
  const hasSlots = Boolean(selection.slotsQuery.data?.length);

  return (
    <Card className="items-center gap-3 p-5">
      <Text variant="cardTitle" className="text-center">
        {hasSlots ? t("reserve.dayFull", { party: formatParty(selection.partySize) }) : t("reserve.dayClosed")}
      </Text>
      {nextDate ? (
        <Button
          size="small"
          label={t("reserve.nextDate", { date: formatDate(nextDate, "medium") })}
          onPress={() => selection.selectDate(nextDate)}
        />
      ) : (
        <Text color="muted" className="text-center">
          {t(mayFitSmallerParty ? "reserve.noDatesForParty" : "reserve.noDates")}
        </Text>
      )}
      {!nextDate && facilityPhone ? <CallButton size="small" phone={facilityPhone} /> : null}
    </Card>
  );
}

export function SlotPicker({ selection, category, facilityPhone }: SlotPickerProps) {
  const { t } = useTranslation();
  const { availabilityQuery, slotsQuery, date } = selection;

  function buildCalendarDay(day: DayAvailability): CalendarDay {
    return {
      date: day.date,
      isHoliday: day.is_holiday,
      isDimmed: !hasCapacity(day),
      markLabel: t(`reserve.availability.${day.availability}`),
      renderMark: (isSelected) => <AvailabilityMark availability={day.availability} isSelected={isSelected} />,
    };
  }

  if (!availabilityQuery.data || !date)
    return <QueryFallback query={availabilityQuery} skeleton={<SlotPickerSkeleton />} />;
  return (
    <>
      <DatePicker
        legend={<AvailabilityLegend />}
        days={availabilityQuery.data.map(buildCalendarDay)}
        selectedDate={date}
        onSelect={selection.selectDate}
      />
      <QueryView query={slotsQuery} skeleton={<SlotGridSkeleton />}>
        {(slots) => (
          <>
            {selection.selectableSlots.length === 0 && (
              <UnavailableDayCard selection={selection} category={category} facilityPhone={facilityPhone} />
            )}
            <SlotGrid slots={slots} selection={selection} />
          </>
        )}
      </QueryView>
    </>
  );
}
