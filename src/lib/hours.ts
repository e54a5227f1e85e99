import type { TFunction } from "i18next";

import type { HoursInterval } from "@/api/generated";

function isAllDay(intervals: HoursInterval[]): boolean {
  return intervals[0]?.start_time === "00:00" && intervals[0].end_time === "24:00";
}

/** Returns one line for each interval. */
export function formatIntervals(t: TFunction, intervals: HoursInterval[]): string {
  if (intervals.length === 0) return t("facility.closedDay");
  if (isAllDay(intervals)) return t("facility.allDay");
  return intervals.map((interval) => `${interval.start_time}–${interval.end_time}`).join("\n");
}
