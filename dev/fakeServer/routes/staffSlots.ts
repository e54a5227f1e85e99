import type * as Api from "@/api/generated";

import { buildSlot } from "../builders";
import { appendRow, defineRoute, getRowById, omitRow } from "../route";
import { listDaySlots } from "./reservations";

export const staffSlotRoutes = [
  defineRoute<Api.GetStaffDayData, Api.StaffDay>("GET", "/staff/slots", ({ state, query }) => ({
    items: listDaySlots(state, query.date).map((slot) => ({
      ...slot,
      reservations: state.staffReservations.filter((row) => row.slot_id === slot.id),
    })),
    is_closed: state.closedDates.some((date) => date === query.date),
  })),
  defineRoute<Api.CreateSlotData, Api.SlotRead>("POST", "/staff/slots", ({ state, body }) =>
    appendRow(state.slots, buildSlot(body.starts_at.slice(0, 16), body)),
  ),
  defineRoute<Api.UpdateSlotData, Api.SlotRead>("PATCH", "/staff/slots/{slot_id}", ({ state, path, body }) =>
    Object.assign(getRowById(state.slots, path.slot_id), body),
  ),
  defineRoute<Api.UpdateDayData, void>("PUT", "/staff/days/{date}", ({ state, path, body }) => {
    state.closedDates = body.is_closed ? [path.date] : [];
    listDaySlots(state, path.date).forEach((slot) => Object.assign(slot, body));
  }),
  defineRoute<Api.ListSchedulesData, Api.ListSchedulesResponse>("GET", "/staff/schedules", ({ state }) => ({
    items: state.schedules,
  })),
  // Every reservation counts as affected by a change of schedule.
  defineRoute<Api.SaveScheduleData, Api.ChangeImpact>(
    "PUT",
    "/staff/schedules/{schedule_id}",
    ({ state, path, body, query }) => {
      if (query.dry_run !== "true")
        state.schedules = [...omitRow(state.schedules, path.schedule_id), { ...body, id: path.schedule_id }];
      return { affected_reservations: state.staffReservations };
    },
  ),
  defineRoute<Api.DeleteScheduleData, Api.ChangeImpact>(
    "DELETE",
    "/staff/schedules/{schedule_id}",
    ({ state, path, query }) => {
      if (query.dry_run !== "true") state.schedules = omitRow(state.schedules, path.schedule_id);
      return { affected_reservations: state.staffReservations };
    },
  ),
];
