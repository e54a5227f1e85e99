import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { buildFacilityQuery, useFacilityQuery } from "@/api/facilities";
import { type Category, type FacilityUpdate, updateFacility } from "@/api/generated";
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

export function useUpdateFacilityMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: FacilityUpdate) => (await updateFacility({ body })).data,
    onSuccess: (facility) => queryClient.setQueryData(["facility", facility.id], facility),
    meta: { invalidates: ["staff-queue"] },
  });
}
