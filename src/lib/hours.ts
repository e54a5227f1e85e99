import type { TFunction } from "i18next";

import type { HoursInterval, OpeningHours, Weekday } from "@/api/generated";
import { WEEKDAYS } from "@/constants/weekdays";
import { addDays } from "@/lib/japan-time";
import { formatMinuteOfDay, parseMinuteOfDay } from "@/lib/schedules";

type EditableHours = Required<OpeningHours>;

export const ALL_DAY_INTERVAL: HoursInterval = { start_time: "00:00", end_time: "24:00" };
export const DEFAULT_INTERVAL: HoursInterval = { start_time: "09:00", end_time: "18:00" };

export function isAllDay([firstInterval]: HoursInterval[]): boolean {
  return (
    firstInterval?.start_time === ALL_DAY_INTERVAL.start_time && firstInterval.end_time === ALL_DAY_INTERVAL.end_time
  );
}

/** Returns one line for each interval. */
export function formatIntervals(t: TFunction, intervals: HoursInterval[]): string {
  if (intervals.length === 0) return t("facility.closedDay");
  if (isAllDay(intervals)) return t("facility.allDay");
  return intervals.map((interval) => `${interval.start_time}–${interval.end_time}`).join("\n");
}

/** Suggests three hours that start one hour after the last interval ends. */
export function buildNextInterval(intervals: HoursInterval[]): HoursInterval {
  const startMinute = parseMinuteOfDay((intervals.at(-1) ?? DEFAULT_INTERVAL).end_time) + 60;
  return { start_time: formatMinuteOfDay(startMinute), end_time: formatMinuteOfDay(startMinute + 180) };
}

export function setWeekdayIntervals(
  hours: EditableHours,
  weekdays: Weekday[],
  intervals: HoursInterval[],
): EditableHours {
  return {
    ...hours,
    weekly: { ...hours.weekly, ...Object.fromEntries(weekdays.map((weekday) => [weekday, intervals])) },
  };
}

/** Returns the weekdays to preselect, so that one tap neither opens a closed day nor closes an open one. */
export function suggestCopyTargets({ weekly }: EditableHours, sourceWeekday: Weekday): Weekday[] {
  const openWeekdays = WEEKDAYS.filter((weekday) => weekly[weekday]?.length);
  if (!openWeekdays.includes(sourceWeekday)) return [sourceWeekday];
  // With one open day, the week is being filled in for the first time.
  return openWeekdays.length === 1 ? WEEKDAYS : openWeekdays;
}

/** With intervals undefined, the date follows the weekly hours again. */
export function setDateIntervals(
  hours: EditableHours,
  date: string,
  intervals: HoursInterval[] | undefined,
): EditableHours {
  const overrides = { ...hours.overrides };
  if (intervals) overrides[date] = intervals;
  else delete overrides[date];
  return { ...hours, overrides };
}

/** Drops past special dates, except yesterday's, whose overnight hours may still apply. */
export function buildEditableHours(hours: OpeningHours | null, today: string): EditableHours {
  if (!hours) return setWeekdayIntervals({ weekly: {}, holiday: null, overrides: {} }, WEEKDAYS, [DEFAULT_INTERVAL]);
  const currentOverrides = Object.entries(hours.overrides ?? {}).filter(([date]) => date >= addDays(today, -1));
  return { weekly: hours.weekly, holiday: hours.holiday ?? null, overrides: Object.fromEntries(currentOverrides) };
}
