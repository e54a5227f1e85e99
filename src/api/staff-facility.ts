import { useQuery } from "@tanstack/react-query";

import { buildFacilityQuery, useFacilityQuery } from "@/api/facilities";
import type { Category } from "@/api/generated";
import { useSessionStore } from "@/stores/session";

export function useStaffFacilityId(): string {
  return useSessionStore((state) => state.session?.facilityId ?? "");
}

export function useStaffFacilityQuery() {
  return useFacilityQuery(useStaffFacilityId());
}

/** Reads the cache without a request, so that each row of a list can call it. */
export function useStaffCategory(): Category {
  return (
    useQuery({ ...buildFacilityQuery(useStaffFacilityId()), refetchOnMount: false }).data?.category ?? "restaurant"
  );
}
