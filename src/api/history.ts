import { useInfiniteQuery, useQuery, useQueryClient } from "@tanstack/react-query";

import { type HistoryPage, listHistory, type VisitKind } from "@/api/generated";
import { CURSOR_PAGING, flattenPages } from "@/api/pagination";
import { useFallbackPollingInterval } from "@/stores/live-updates";
import { useIsMember } from "@/stores/session";

export type Visit = HistoryPage["items"][number];

export function useHistoryQuery(kind: VisitKind | null) {
  return useInfiniteQuery({
    queryKey: ["history", kind],
    queryFn: async ({ pageParam }) => (await listHistory({ query: { kind, cursor: pageParam } })).data,
    ...CURSOR_PAGING,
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
    refetchInterval: useFallbackPollingInterval(),
  });
}

/** Returns a function that stores a visit as the result of its own query. */
export function useVisitCacheWriter() {
  const queryClient = useQueryClient();
  return <Item extends Visit>(visit: Item) => queryClient.setQueryData([visit.kind, visit.id], visit);
}
