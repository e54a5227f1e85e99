import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";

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
import { useIdempotentRequest } from "@/api/idempotency";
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

/** An editor copies the facility once, so it waits for a fresh one, which has other staff's changes. */
export function useEditableFacilityQuery() {
  const facilityQuery = useStaffFacilityQuery();
  const [cachedAt] = useState(facilityQuery.dataUpdatedAt);
  return { ...facilityQuery, data: facilityQuery.dataUpdatedAt > cachedAt ? facilityQuery.data : undefined };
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
  const uploadPhoto = useIdempotentRequest<PickedPhoto, FacilityDetail>(({ body, headers }) =>
    addFacilityPhoto(buildUploadOptions(body, headers)),
  );
  return useFacilityMutation(async (photo: PickedPhoto) => ({ data: await uploadPhoto(photo) }));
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
