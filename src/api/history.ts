import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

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

export function useUpcomingVisitsQuery() {
  return useQuery({
    queryKey: ["history", "upcoming"],
    queryFn: async () => (await listHistory({ query: { upcoming_only: true } })).data.items,
    enabled: useIsMember(),
  });
}

/** Returns a function that stores a visit as the result of its own query. */
export function useVisitCacheWriter() {
  const queryClient = useQueryClient();
  return <Item extends Visit>(visit: Item) => queryClient.setQueryData([visit.kind, visit.id], visit);
}
