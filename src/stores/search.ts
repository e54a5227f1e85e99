import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Area, Category, SearchSort } from "@/api/generated";

const MAX_RECENT_AREA_COUNT = 5;

export type SearchFilters = { q: string; category: Category | null; queue_open: boolean; reservable: boolean };

type SearchState = {
  filters: SearchFilters;
  sort: SearchSort;
  /** null stands for the current position. */
  area: Area | null;
  recentAreas: Area[];
};

const EMPTY_FILTERS: SearchFilters = { q: "", category: null, queue_open: false, reservable: false };

export const useSearchStore = create<SearchState>()(
  persist((): SearchState => ({ filters: EMPTY_FILTERS, sort: "distance", area: null, recentAreas: [] }), {
    name: "sorosoro.search",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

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

export function getAreaKey(area: Area): string {
  return area.prefecture + area.name_ja;
}

export function selectArea(area: Area | null) {
  useSearchStore.setState(({ recentAreas }) => {
    if (!area) return { area };
    const otherAreas = recentAreas.filter((recentArea) => getAreaKey(recentArea) !== getAreaKey(area));
    return { area, recentAreas: [area, ...otherAreas].slice(0, MAX_RECENT_AREA_COUNT) };
  });
}
