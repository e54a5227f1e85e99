import { useTranslation } from "react-i18next";

import type { DaySummary } from "@/api/generated";
import { useReservationCalendarQuery } from "@/api/staff-reservations";
import { DatePicker, SkeletonDatePicker } from "@/components/ui/date-picker";
import type { CalendarDay } from "@/components/ui/date-strip";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

/** Marks each date with its number of reservations. */
export function StaffDatePicker(props: { selectedDate: string; onSelect: (date: string) => void }) {
  const { t } = useTranslation();
  const { data: calendar, isLoading } = useReservationCalendarQuery();

  function buildCalendarDay({ date, is_holiday, has_open_slots, reservation_count: count }: DaySummary): CalendarDay {
    const isDimmed = !has_open_slots && count === 0;
    const markColor = count > 0 ? "link" : "muted";
    return {
      date,
      isHoliday: is_holiday,
      isDimmed,
      markLabel: t("staffReservations.count", { count }),
      renderMark: (isSelected) => (
        <Text
          variant="caption"
          weight="bold"
          color={isSelected ? "selected-accent" : markColor}
          maxFontSizeMultiplier={1.3}
        >
          {isDimmed ? "–" : count}
        </Text>
      ),
    };
  }

  if (!calendar)
    return (
      isLoading && (
        <Skeleton>
          <SkeletonDatePicker />
        </Skeleton>
      )
    );
  return <DatePicker days={calendar.items.map(buildCalendarDay)} {...props} />;
}
