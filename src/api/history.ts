import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { type HistoryPage, listHistory, type VisitKind } from "@/api/generated";
import { FIRST_CURSOR, flattenPages, getNextCursor } from "@/api/pagination";
import { useIsSignedIn } from "@/stores/session";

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
    enabled: useIsSignedIn(),
  });
}
