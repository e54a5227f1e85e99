import type { InfiniteData } from "@tanstack/react-query";

/** A row whose sort key changes between two requests can be on both pages; it is listed once. */
export function flattenPages<Item extends { id: string }>(data: InfiniteData<{ items: Item[] }>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** The useInfiniteQuery options for a route that pages with next_cursor. */
export const CURSOR_PAGING = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { next_cursor: string | null }) => page.next_cursor,
};
