import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { FAVORITES_QUERY } from "@/api/favorites";
import { getFacility, type PageFacilityListing, searchFacilities, type SearchFacilitiesData } from "@/api/generated";
import { CURSOR_PAGING, flattenPages } from "@/api/pagination";
import { useIsDisconnected } from "@/stores/connection";

export type SearchParameters = NonNullable<SearchFacilitiesData["query"]>;

export function useFacilitySearchQuery(parameters: SearchParameters | null) {
  const isDisconnected = useIsDisconnected();
  return useInfiniteQuery({
    queryKey: ["search", parameters],
    queryFn: parameters
      ? async ({ pageParam, signal }) =>
          (await searchFacilities({ query: { ...parameters, cursor: pageParam }, signal })).data
      : skipToken,
    ...CURSOR_PAGING,
    select: flattenPages,
    // Without a connection, the previous results would stay on screen under filters that they do not match.
    placeholderData: parameters && !isDisconnected ? keepPreviousData : undefined,
  });
}

/** Returns the latest cached search that has the same filters as parameters, wherever it was made. */
export function findCachedSearch(queryClient: QueryClient, parameters: Omit<SearchParameters, "lat" | "lng">) {
  const [latestState] = queryClient
    .getQueryCache()
    .findAll({ queryKey: ["search", parameters] })
    .map((query) => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  if (!latestState?.data) return undefined;
  return {
    data: flattenPages(latestState.data as InfiniteData<PageFacilityListing>),
    dataUpdatedAt: latestState.dataUpdatedAt,
  };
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
