import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { Position } from "@/lib/geo";
import { useLocationStore } from "@/stores/location";
import { type SearchFilters, useSearchStore } from "@/stores/search";

/** The chosen area or else the current position: the point from which Search and Map measure distances. */
export function useSearchOrigin(): Position | null {
  const area = useSearchStore((state) => state.area);
  const position = useLocationStore((state) => state.position);
  return area ?? position;
}

export function useDebouncedFilters(): SearchFilters {
  const filters = useSearchStore((state) => state.filters);
  return { ...filters, q: useDebouncedValue(filters.q.trim()) };
}
