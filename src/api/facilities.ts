import { keepPreviousData, queryOptions, skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";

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
    placeholderData: keepPreviousData,
  });
}

export function buildFacilityQuery(facilityId: string) {
  return queryOptions({
    queryKey: ["facility", facilityId],
    queryFn: async () => (await getFacility({ path: { facility_id: facilityId } })).data,
  });
}

export function useFacilityQuery(facilityId: string) {
  return useQuery(buildFacilityQuery(facilityId));
}
