import { useInfiniteQuery } from "@tanstack/react-query";

import { listPointEntries } from "@/api/generated";
import { CURSOR_PAGING, flattenPages } from "@/api/pagination";

export function usePointEntriesQuery() {
  return useInfiniteQuery({
    queryKey: ["points"],
    queryFn: async ({ pageParam }) => (await listPointEntries({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: flattenPages,
  });
}
