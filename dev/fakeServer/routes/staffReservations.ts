import type * as Api from "@/api/generated";

import { buildStaffReservation } from "../builders";
import { appendRow, buildPage, defineRoute, getRowById } from "../route";
import type { FakeState } from "../state";
import { listHorizonDates } from "./reservations";

const STATUS_BY_ACTION = {
  confirm: "confirmed",
  cancel: "cancelled",
  complete: "completed",
  "no-show": "no_show",
} as const;

function listPendingRows(state: FakeState): Api.StaffReservationRead[] {
  return state.staffReservations.filter((reservation) => reservation.status === "pending");
}

export const staffReservationRoutes = [
  defineRoute<Api.GetReservationCalendarData, Api.ReservationCalendar>(
    "GET",
    "/staff/reservations/calendar",
    ({ state }) => ({
      items: listHorizonDates().map((date) => ({
        date,
        is_holiday: false,
        has_open_slots: true,
        reservation_count: 0,
      })),
      pending_count: listPendingRows(state).length,
    }),
  ),
  defineRoute<Api.ListPendingReservationsData, Api.PageStaffReservationRead>(
    "GET",
    "/staff/reservations/pending",
    ({ state, query }) => buildPage(listPendingRows(state), query.cursor),
  ),
  defineRoute<Api.CreatePhoneReservationData, Api.StaffReservationRead>(
    "POST",
    "/staff/reservations",
    ({ state, body }) =>
      appendRow(
        state.staffReservations,
        buildStaffReservation(getRowById(state.slots, body.slot_id), { ...body, note: body.note ?? "" }),
      ),
  ),
  defineRoute<Api.RescheduleReservationAsStaffData, Api.StaffReservationRead>(
    "POST",
    "/staff/reservations/{reservation_id}/reschedule",
    ({ state, path, body }) => Object.assign(getRowById(state.staffReservations, path.reservation_id), body),
  ),
  defineRoute<Api.ApplyReservationActionData, Api.StaffReservationRead>(
    "POST",
    "/staff/reservations/{reservation_id}/{action}",
    ({ state, path }) =>
      Object.assign(getRowById(state.staffReservations, path.reservation_id), {
        status: STATUS_BY_ACTION[path.action],
        can_cancel: path.action === "confirm",
      }),
  ),
];
