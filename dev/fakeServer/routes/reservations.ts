import type * as Api from "@/api/generated";
import { getJapanDate } from "@/lib/japan-time";

import { buildReservation, SERVER_TIME } from "../builders";
import { appendRow, defineRoute, getRowById, RouteError } from "../route";
import type { FakeState } from "../state";

// Shorter than the real 60 days, to keep screen tests quick.
const HORIZON_DAY_COUNT = 20;

export function listDaySlots(state: FakeState, date: string | undefined): Api.SlotRead[] {
  return state.slots.filter((slot) => getJapanDate(slot.starts_at) === date);
}

function classifyDay(slots: Api.SlotRead[], partySize: number): Api.Availability {
  if (slots.length === 0) return "closed";
  return slots.some((slot) => slot.remaining_capacity >= partySize) ? "available" : "full";
}

export function listHorizonDates(): string[] {
  return Array.from({ length: HORIZON_DAY_COUNT }, (_, index) =>
    getJapanDate(Date.parse(SERVER_TIME) + index * 86_400_000),
  );
}

export const reservationRoutes = [
  defineRoute<Api.ListSlotsData, Api.ListSlotsResponse>("GET", "/slots", ({ state, query }) => ({
    items: listDaySlots(state, query.date),
  })),
  defineRoute<Api.ListDayAvailabilityData, Api.ListDayAvailabilityResponse>(
    "GET",
    "/slots/availability",
    ({ state, query }) => ({
      items: listHorizonDates().map((date) => ({
        date,
        is_holiday: false,
        availability: classifyDay(listDaySlots(state, date), Number(query.party_size)),
      })),
    }),
  ),
  defineRoute<Api.CreateReservationData, Api.ReservationRead>("POST", "/reservations", ({ state, body }) => {
    const slot = getRowById(state.slots, body.slot_id);
    if (slot.remaining_capacity < body.party_size) throw new RouteError("slot_full");
    const status = getRowById(state.facilities, slot.facility_id).auto_confirm ? "confirmed" : "pending";
    const reservation = buildReservation({ ...body, note: body.note ?? "", starts_at: slot.starts_at, status });
    return appendRow(state.reservations, reservation);
  }),
  defineRoute<Api.GetReservationData, Api.ReservationRead>("GET", "/reservations/{reservation_id}", ({ state, path }) =>
    getRowById(state.reservations, path.reservation_id),
  ),
  defineRoute<Api.RescheduleReservationData, Api.ReservationRead>(
    "POST",
    "/reservations/{reservation_id}/reschedule",
    ({ state, path, body }) => {
      const { starts_at, cancel_deadline } = getRowById(state.slots, body.slot_id);
      return Object.assign(getRowById(state.reservations, path.reservation_id), body, { starts_at, cancel_deadline });
    },
  ),
  defineRoute<Api.CancelReservationData, Api.ReservationRead>(
    "POST",
    "/reservations/{reservation_id}/cancel",
    ({ state, path }) =>
      Object.assign(getRowById(state.reservations, path.reservation_id), {
        status: "cancelled",
        is_upcoming: false,
        can_cancel: false,
      }),
  ),
];
