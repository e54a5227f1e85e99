import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { buildFacilityQuery, useFacilityQuery } from "@/api/facilities";
import {
  addFacilityPhoto,
  type Category,
  type FacilityDetail,
  type FacilityUpdate,
  type OpeningHours,
  removeFacilityPhoto,
  saveHours,
  setCoverPhoto,
  updateFacility,
} from "@/api/generated";
import { useReviewedMutation } from "@/api/reviewed-mutation";
import { buildUploadOptions } from "@/api/uploads";
import type { PickedPhoto } from "@/gateways/types";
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

function useFacilityMutation<Variables>(sendRequest: (variables: Variables) => Promise<{ data: FacilityDetail }>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: (facility) => queryClient.setQueryData(["facility", facility.id], facility),
    meta: { invalidates: ["staff-queue"] },
  });
}

export function useUpdateFacilityMutation() {
  return useFacilityMutation((body: FacilityUpdate) => updateFacility({ body }));
}

export function useAddPhotoMutation() {
  return useFacilityMutation((photo: PickedPhoto) => addFacilityPhoto(buildUploadOptions(photo)));
}

export function useCoverPhotoMutation() {
  return useFacilityMutation((photoId: string) => setCoverPhoto({ path: { photo_id: photoId } }));
}

export function useRemovePhotoMutation() {
  return useFacilityMutation((photoId: string) => removeFacilityPhoto({ path: { photo_id: photoId } }));
}

export function useSaveHoursMutation() {
  return useReviewedMutation((body: OpeningHours, query) => saveHours({ body, query }));
}
