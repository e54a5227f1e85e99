import type { StaffOrderRead } from "@/api/generated";
import type { Visit } from "@/api/history";
import type { RootStackParams } from "@/navigation/types";

export function getVisitTime(visit: Visit): string {
  if (visit.kind === "ticket") return visit.created_at;
  return visit.kind === "order" ? visit.pickup_at : visit.starts_at;
}

export function buildRebookParams(visit: Visit): RootStackParams["Reserve"] {
  return {
    facilityId: visit.facility_id,
    partySize: visit.kind === "order" ? 1 : visit.party_size,
    menuItemId: (visit.kind === "reservation" && visit.menu_item_id) || undefined,
  };
}

export function isOrderActive(order: StaffOrderRead): boolean {
  return order.status === "placed" || order.status === "ready";
}
