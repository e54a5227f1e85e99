import type { InfiniteData } from "@tanstack/react-query";

export const FIRST_CURSOR = null as string | null;

export function getNextCursor(page: { next_cursor: string | null }): string | null {
  return page.next_cursor;
}

/** A row whose sort key changes between two requests can be on both pages; it is listed once. */
export function flattenPages<Item extends { id: string }>(data: InfiniteData<{ items: Item[] }>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
