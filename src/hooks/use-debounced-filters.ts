import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { type SearchFilters, useSearchStore } from "@/stores/search";

export function useDebouncedFilters(): SearchFilters {
  const filters = useSearchStore((state) => state.filters);
  return { ...filters, q: useDebouncedValue(filters.q.trim()) };
}
