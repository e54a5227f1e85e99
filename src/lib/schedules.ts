import type { ScheduleInput } from "@/api/generated";

const MINUTES_PER_DAY = 24 * 60;

export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, "0")).join(":");
}

/** Previews one day of a schedule. The server also leaves out times outside the opening hours. */
export function listStartTimes(
  schedule: Pick<ScheduleInput, "first_start_time" | "last_start_time" | "interval_minutes">,
): string[] {
  const firstMinute = parseMinuteOfDay(schedule.first_start_time);
  const spanMinutes = (parseMinuteOfDay(schedule.last_start_time) - firstMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const length = Math.floor(spanMinutes / schedule.interval_minutes) + 1;
  return Array.from({ length }, (_, index) => formatMinuteOfDay(firstMinute + index * schedule.interval_minutes));
}
