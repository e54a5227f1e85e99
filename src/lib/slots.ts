import type { DayAvailability, SlotRead, StaffReservationRead, StaffSlotRead } from "@/api/generated";
import { countMinutesBetween } from "@/lib/japan-time";

export function hasCapacity(day: DayAvailability): boolean {
  return day.availability === "available" || day.availability === "limited";
}

/** Returns the first date after afterDate that has capacity or, if there is none, the first of all. */
export function findNextAvailableDate(days: DayAvailability[], afterDate = ""): string | undefined {
  const availableDates = days.filter(hasCapacity).map((day) => day.date);
  return availableDates.find((date) => date > afterDate) ?? availableDates.find((date) => date !== afterDate);
}

const CLOSEST_SLOT_COUNT = 3;

/** Returns the slots that start nearest to targetSlot, in their original order. */
export function findClosestSlots(slots: SlotRead[], targetSlot: SlotRead): SlotRead[] {
  const getGapMinutes = (slot: SlotRead) => Math.abs(countMinutesBetween(slot.starts_at, targetSlot.starts_at));
  const closestSlots = slots
    .filter((slot) => slot.id !== targetSlot.id)
    .sort((first, second) => getGapMinutes(first) - getGapMinutes(second))
    .slice(0, CLOSEST_SLOT_COUNT);
  return slots.filter((slot) => closestSlots.includes(slot));
}

export function listActiveReservations(slot: StaffSlotRead): StaffReservationRead[] {
  return slot.reservations.filter((reservation) => reservation.can_cancel);
}
