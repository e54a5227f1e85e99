/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Timestamp = string | number;

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
// Japan has no daylight saving time, so a fixed offset is exact.
const JAPAN_OFFSET_MS = 9 * 60 * MINUTE_MS;

function formatJapanIsoString(timestamp: Timestamp): string {
  return new Date(new Date(timestamp).getTime() + JAPAN_OFFSET_MS).toISOString();
}

/** Returns "YYYY-MM-DD". */
export function getJapanDate(timestamp: Timestamp): string {
  return formatJapanIsoString(timestamp).slice(0, 10);
}

/** Returns "HH:MM" in Japan, whatever the phone's time zone. */
export function formatTime(timestamp: Timestamp): string {
  return formatJapanIsoString(timestamp).slice(11, 16);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDate: string, secondDate: string): number {
  return (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;
}

export function countMinutesBetween(start: Timestamp, end: Timestamp): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

export type DayPeriod = "morning" | "afternoon" | "evening";

export function getDayPeriod(timestamp: Timestamp): DayPeriod {
  const time = formatTime(timestamp);
  if (time < "12:00") return "morning";
  return time < "17:00" ? "afternoon" : "evening";
}
