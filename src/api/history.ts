import { type InfiniteData, useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { type HistoryPage, listHistory, type VisitKind } from "@/api/generated";
import { FIRST_CURSOR, flattenPages, getNextCursor } from "@/api/pagination";
import { useIsMember } from "@/stores/session";

export type Visit = HistoryPage["items"][number];

export function useHistoryQuery(kind: VisitKind | null) {
  return useInfiniteQuery({
    queryKey: ["history", kind],
    queryFn: async ({ pageParam }) => (await listHistory({ query: { kind, cursor: pageParam } })).data,
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}

const UPCOMING_VISITS_KEY = ["history", "upcoming"] as const;
const MAX_PAGE_SIZE = 100;

export function useUpcomingVisitsQuery() {
  return useQuery({
    queryKey: UPCOMING_VISITS_KEY,
    queryFn: async () => (await listHistory({ query: { upcoming_only: true, limit: MAX_PAGE_SIZE } })).data.items,
    enabled: useIsMember(),
  });
}

/** Returns a function that stores a visit as the result of its own query. */
export function useVisitCacheWriter() {
  const queryClient = useQueryClient();
  return <Item extends Visit>(visit: Item) => queryClient.setQueryData([visit.kind, visit.id], visit);
}

/** Returns query options that start a visit's own query from its row in a cached list, so that it opens offline too. */
export function useListedVisit<Item extends Visit>(visitId: string) {
  const queries = useQueryClient()
    .getQueryCache()
    .findAll({ queryKey: ["history"] });
  for (const { state } of queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)) {
    const data = (state.data ?? []) as Item[] | InfiniteData<{ items: Item[] }>;
    const visit = (Array.isArray(data) ? data : flattenPages(data)).find(({ id }) => id === visitId);
    if (visit) return { initialData: visit, initialDataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}
