import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CalendarSheet } from "@/components/ui/calendar-sheet";
import { type DateSelectorProps, DateStrip } from "@/components/ui/date-strip";
import { SectionHeading } from "@/components/ui/headings";
import { ScrollRow } from "@/components/ui/scroll-row";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { useDateFormat } from "@/hooks/use-date-format";

/** A date strip under its month's name, with the same days available as a month calendar. */
export function DatePicker({ legend, ...selectorProps }: DateSelectorProps & { legend?: ReactNode }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <>
      <SectionHeading
        title={formatDate(selectorProps.selectedDate, "month")}
        action={{ label: t("date.calendar"), onPress: () => setIsCalendarOpen(true) }}
      />
      <DateStrip {...selectorProps} />
      {isCalendarOpen && (
        <CalendarSheet {...selectorProps} onClose={() => setIsCalendarOpen(false)}>
          {legend}
        </CalendarSheet>
      )}
    </>
  );
}

export function SkeletonDatePicker() {
  return (
    <>
      <SkeletonBlock className="mt-2 h-5 w-24" />
      <ScrollRow scrollEnabled={false}>
        {Array.from({ length: 8 }, (_, index) => (
          <SkeletonBlock key={index} className="h-[75px] w-[52px]" />
        ))}
      </ScrollRow>
    </>
  );
}
