import { useInfiniteQuery } from "@tanstack/react-query";

import { listPointEntries } from "@/api/generated";
import { FIRST_CURSOR, flattenPages, getNextCursor } from "@/api/pagination";

export function usePointEntriesQuery() {
  return useInfiniteQuery({
    queryKey: ["points"],
    queryFn: async ({ pageParam }) => (await listPointEntries({ query: { cursor: pageParam } })).data,
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: getNextCursor,
    select: flattenPages,
  });
}
