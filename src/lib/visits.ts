import type { Visit } from "@/api/history";
import type { RootStackParams } from "@/navigation/types";

export function getVisitTime(visit: Visit): string {
  return visit.starts_at;
}

export function buildRebookParams(visit: Visit): RootStackParams["Reserve"] {
  return { facilityId: visit.facility_id, partySize: visit.party_size, menuItemId: visit.menu_item_id ?? undefined };
}
