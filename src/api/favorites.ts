import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { addFavorite, type FavoriteRead, listFavorites, removeFavorite } from "@/api/generated";
import { useIsSignedIn } from "@/stores/session";

type FavoriteChange = { favorite: FavoriteRead; isFavorite: boolean };

export const FAVORITES_QUERY = queryOptions({
  queryKey: ["favorites"],
  queryFn: async () => (await listFavorites()).data.items,
});

export function useFavoritesQuery() {
  return useQuery({ ...FAVORITES_QUERY, enabled: useIsSignedIn() });
}

function applyChange(favorites: FavoriteRead[], { favorite, isFavorite }: FavoriteChange): FavoriteRead[] {
  const otherFavorites = favorites.filter(({ facility }) => facility.id !== favorite.facility.id);
  if (!isFavorite) return otherFavorites;
  return [favorite, ...otherFavorites].sort(
    (first, second) => Date.parse(second.created_at) - Date.parse(first.created_at),
  );
}

/** Updates the list at once, and reverses the update if the request fails. */
export function useFavoriteMutation() {
  const queryClient = useQueryClient();
  const { queryKey } = FAVORITES_QUERY;

  function writeChange(change: FavoriteChange) {
    queryClient.setQueryData(queryKey, (favorites) => applyChange(favorites ?? [], change));
  }

  return useMutation({
    mutationKey: queryKey,
    // A scope sends its mutations one at a time, so that an Undo cannot overtake its removal.
    scope: { id: "favorites" },
    async mutationFn({ favorite: { facility, created_at }, isFavorite }: FavoriteChange) {
      const path = { facility_id: facility.id };
      await (isFavorite ? addFavorite({ path, query: { created_at } }) : removeFavorite({ path }));
    },
    async onMutate(change) {
      await queryClient.cancelQueries({ queryKey });
      writeChange(change);
    },
    onError: (_error, change) => writeChange({ ...change, isFavorite: !change.isFavorite }),
    onSettled() {
      // A refetch between two changes would briefly undo the second.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
