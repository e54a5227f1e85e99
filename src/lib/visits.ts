import type { Visit } from "@/api/history";
import type { RootStackParams } from "@/navigation/types";

export function getVisitTime(visit: Visit): string {
  return visit.kind === "reservation" ? visit.starts_at : visit.created_at;
}

export function buildRebookParams(visit: Visit): RootStackParams["Reserve"] {
  if (visit.kind === "ticket") return { facilityId: visit.facility_id, partySize: visit.party_size };
  return { facilityId: visit.facility_id, partySize: visit.party_size, menuItemId: visit.menu_item_id ?? undefined };
}
