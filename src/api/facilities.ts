import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { FAVORITES_QUERY } from "@/api/favorites";
import { getFacility, searchFacilities, type SearchFacilitiesData } from "@/api/generated";
import { FIRST_CURSOR, flattenPages, getNextCursor } from "@/api/pagination";

export type SearchParameters = NonNullable<SearchFacilitiesData["query"]>;

export function useFacilitySearchQuery(parameters: SearchParameters | null) {
  return useInfiniteQuery({
    queryKey: ["search", parameters],
    queryFn: parameters
      ? async ({ pageParam, signal }) =>
          (await searchFacilities({ query: { ...parameters, cursor: pageParam }, signal })).data
      : skipToken,
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
    select: flattenPages,
    placeholderData: parameters ? keepPreviousData : undefined,
  });
}

export function useMapPinsQuery(parameters: SearchParameters) {
  return useQuery({
    queryKey: ["map-pins", parameters],
    queryFn: async ({ signal }) => (await searchFacilities({ query: parameters, signal })).data.items,
    placeholderData: keepPreviousData,
  });
}

export function buildFacilityQuery(facilityId: string) {
  return queryOptions({
    queryKey: ["facility", facilityId],
    queryFn: async () => (await getFacility({ path: { facility_id: facilityId } })).data,
  });
}

export function useFacilityQuery(facilityId: string, options?: { refetchInterval: number }) {
  const queryClient = useQueryClient();
  return useQuery({
    ...buildFacilityQuery(facilityId),
    ...options,
    // A favorite holds the whole facility, so its screen opens at once, and offline too.
    initialData: () =>
      queryClient.getQueryData(FAVORITES_QUERY.queryKey)?.find(({ facility }) => facility.id === facilityId)?.facility,
    initialDataUpdatedAt: () => queryClient.getQueryState(FAVORITES_QUERY.queryKey)?.dataUpdatedAt,
  });
}
