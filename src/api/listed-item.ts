import { type InfiniteData, type QueryKey, useQueryClient } from "@tanstack/react-query";

import { flattenPages } from "@/api/pagination";

/** Returns query options that start an item's own query from its row in a cached list, so that it opens offline too. */
export function useListedItem<Item extends { id: string }>(listKey: QueryKey, itemId: string) {
  const queries = useQueryClient().getQueryCache().findAll({ queryKey: listKey });
  for (const { state } of queries.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)) {
    const data = (state.data ?? []) as Item[] | InfiniteData<{ items: Item[] }>;
    const item = (Array.isArray(data) ? data : flattenPages(data)).find(({ id }) => id === itemId);
    if (item) return { initialData: item, initialDataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}
