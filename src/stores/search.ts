import { create } from "zustand";

import type { Category, SearchSort } from "@/api/generated";

type SearchFilters = {
  q: string;
  category: Category | null;
  reservable: boolean;
};

type SearchState = { filters: SearchFilters; sort: SearchSort };

const EMPTY_FILTERS: SearchFilters = { q: "", category: null, reservable: false };

export const useSearchStore = create<SearchState>(() => ({ filters: EMPTY_FILTERS, sort: "distance" }));

export function updateFilters(changes: Partial<SearchFilters>) {
  useSearchStore.setState((state) => ({ filters: { ...state.filters, ...changes } }));
}

export function resetFilters(category: Category | null = null) {
  useSearchStore.setState({ filters: { ...EMPTY_FILTERS, category } });
}

export function useHasFilters(): boolean {
  return useSearchStore((state) => Object.values(state.filters).some(Boolean));
}

export function setSort(sort: SearchSort) {
  useSearchStore.setState({ sort });
}
