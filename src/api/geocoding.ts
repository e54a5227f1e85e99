import { keepPreviousData, skipToken, useMutation, useQuery } from "@tanstack/react-query";

import { findNearestArea, geocodeArea, suggestAreas } from "@/api/generated";
import type { Position } from "@/lib/geo";

export function useAreaSuggestionsQuery(q: string) {
  return useQuery({
    queryKey: ["areas", "suggestions", q],
    queryFn: q ? async ({ signal }) => (await suggestAreas({ query: { q }, signal })).data.items : skipToken,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

export function useNearestAreaQuery(position: Position | null) {
  return useQuery({
    queryKey: ["areas", "nearest", position],
    queryFn: position ? async () => (await findNearestArea({ query: position })).data : skipToken,
    staleTime: Infinity,
  });
}

export function useGeocodeMutation() {
  return useMutation({
    mutationFn: async (q: string) => (await geocodeArea({ query: { q } })).data,
    meta: { inlineErrorCodes: ["not_found"] },
  });
}
