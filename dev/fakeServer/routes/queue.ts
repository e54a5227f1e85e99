import type * as Api from "@/api/generated";

import { buildStaffTicket, buildTicket, buildTimestamp, FACILITY_ID, SERVER_TIME } from "../builders";
import { appendRow, defineRoute, getRowById } from "../route";

const CHANGES_BY_ACTION = {
  call: { status: "called", called_at: SERVER_TIME, arrival_deadline: buildTimestamp("2027-01-14 10:15") },
  seated: { status: "seated", finished_at: SERVER_TIME },
  "no-show": { status: "no_show", finished_at: SERVER_TIME },
  cancel: { status: "cancelled", finished_at: SERVER_TIME, is_upcoming: false, can_cancel: false },
} as const;

export const queueRoutes = [
  defineRoute<Api.JoinQueueData, Api.TicketRead>("POST", "/queue/join", ({ state, body }) =>
    appendRow(state.tickets, buildTicket({ ...body, note: body.note ?? "" })),
  ),
  defineRoute<Api.GetTicketData, Api.TicketRead>("GET", "/queue/{ticket_id}", ({ state, path }) =>
    getRowById(state.tickets, path.ticket_id),
  ),
  defineRoute<Api.CancelTicketData, Api.TicketRead>("POST", "/queue/{ticket_id}/cancel", ({ state, path }) =>
    Object.assign(getRowById(state.tickets, path.ticket_id), CHANGES_BY_ACTION.cancel),
  ),
  defineRoute<Api.GetStaffQueueData, Api.StaffQueue>("GET", "/staff/queue", ({ state }) => ({
    ...getRowById(state.facilities, FACILITY_ID),
    items: state.staffTickets,
  })),
  defineRoute<Api.AddWalkInData, Api.StaffTicketRead>("POST", "/staff/queue", ({ state, body }) =>
    appendRow(
      state.staffTickets,
      buildStaffTicket({ party_size: body.party_size, contact_name: body.contact_name || null, is_walk_in: true }),
    ),
  ),
  defineRoute<Api.PauseQueueData, Api.QueueState>("POST", "/staff/queue/pause", ({ state }) =>
    Object.assign(getRowById(state.facilities, FACILITY_ID), { queue_paused: true }),
  ),
  defineRoute<Api.ResumeQueueData, Api.QueueState>("POST", "/staff/queue/resume", ({ state }) =>
    Object.assign(getRowById(state.facilities, FACILITY_ID), { queue_paused: false }),
  ),
  defineRoute<Api.ApplyTicketActionData, Api.StaffTicketRead>(
    "POST",
    "/staff/queue/{ticket_id}/{action}",
    ({ state, path }) => Object.assign(getRowById(state.staffTickets, path.ticket_id), CHANGES_BY_ACTION[path.action]),
  ),
];
