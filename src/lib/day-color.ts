import type { ColorName } from "@/constants/theme";
import { getWeekdayIndex } from "@/lib/japan-time";

const SUNDAY_INDEX = 0;
const SATURDAY_INDEX = 6;

/** Japanese calendars print Sundays and public holidays in red, and Saturdays in blue. */
export function getDayColor(date: string, isHoliday: boolean | undefined, weekdayColor: ColorName): ColorName {
  if (isHoliday || getWeekdayIndex(date) === SUNDAY_INDEX) return "danger";
  return getWeekdayIndex(date) === SATURDAY_INDEX ? "info" : weekdayColor;
}
