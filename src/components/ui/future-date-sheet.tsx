import { CalendarSheet } from "@/components/ui/calendar-sheet";
import { addDays } from "@/lib/japan-time";
import { useToday } from "@/stores/clock";

const SELECTABLE_DAY_COUNT = 366;

type FutureDateSheetProps = { selectedDate?: string; onSelect: (date: string) => void; onClose: () => void };

/** Picks any date from today to a year ahead. */
export function FutureDateSheet({ selectedDate = "", ...props }: FutureDateSheetProps) {
  const today = useToday();
  const days = Array.from({ length: SELECTABLE_DAY_COUNT }, (_, index) => ({ date: addDays(today, index) }));
  return <CalendarSheet days={days} selectedDate={selectedDate} {...props} />;
}
