import type { DayAvailability } from "@/api/generated";

export function hasCapacity(day: DayAvailability): boolean {
  return day.availability === "available" || day.availability === "limited";
}

/** Returns the first date after afterDate that has capacity or, if there is none, the first of all. */
export function findNextAvailableDate(days: DayAvailability[], afterDate = ""): string | undefined {
  const availableDates = days.filter(hasCapacity).map((day) => day.date);
  return availableDates.find((date) => date > afterDate) ?? availableDates.find((date) => date !== afterDate);
}
