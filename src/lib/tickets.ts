import type { FacilityListing, TicketRead } from "@/api/generated";

export type TicketPhase = TicketRead["status"] | "approaching" | "expired";

export function getDisplayedStatus(ticket: Pick<TicketRead, "status" | "is_expired">) {
  return ticket.is_expired ? "expired" : ticket.status;
}

/** Splits the statuses that look different to a member: waiting or approaching, cancelled or expired. */
export function getTicketPhase(ticket: TicketRead): TicketPhase {
  return ticket.status === "waiting" && ticket.approaching_at ? "approaching" : getDisplayedStatus(ticket);
}

/** A step's time is null until it is reached. Staff may call a ticket before it approaches. */
export function listTicketSteps(ticket: TicketRead) {
  return [
    { name: "joined", reachedAt: ticket.created_at },
    { name: "approaching", reachedAt: ticket.approaching_at ?? ticket.called_at },
    { name: "called", reachedAt: ticket.called_at },
  ] as const;
}

/** Returns the error code with which the server would refuse a new ticket, given the facility's last known state. */
export function predictJoinRefusal(facility: FacilityListing) {
  if (!facility.queue_enabled || facility.queue_paused) return "feature_off";
  return facility.is_open === false ? "facility_closed" : undefined;
}
