import { useTranslation } from "react-i18next";

import { useFavoriteMutation, useFavoritesQuery } from "@/api/favorites";
import type { FavoriteRead } from "@/api/generated";
import { FacilityListSkeleton } from "@/components/facility/facility-card";
import { FavoriteRow } from "@/components/favorites/favorite-row";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useOpenTab } from "@/hooks/use-open-tab";
import { showToast } from "@/lib/toast";
import { useIsOffline } from "@/stores/connection";

export function FavoritesScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const openTab = useOpenTab();
  const favoritesQuery = useFavoritesQuery();
  const favoriteMutation = useFavoriteMutation();
  const rows = favoritesQuery.data?.map((favorite) => ({ id: favorite.facility.id, favorite }));

  function offerUndo(favorite: FavoriteRead) {
    const action = {
      label: t("favorites.undo"),
      onPress: () => favoriteMutation.mutate({ favorite, isFavorite: true }),
    };
    showToast({ kind: "success", title: t("favorites.removed"), message: favorite.facility.name, action });
  }

  function removeFavorite(favorite: FavoriteRead) {
    favoriteMutation.mutate({ favorite, isFavorite: false }, { onSuccess: () => offerUndo(favorite) });
  }

  return (
    <ScreenFrame>
      <TopBar title={t("favorites.title")} />
      <QueryList
        query={{ ...favoritesQuery, data: rows }}
        getGroupTitle={isOffline ? undefined : () => t("favorites.swipeHint")}
        renderItem={({ favorite }) => (
          <FavoriteRow facility={favorite.facility} onRemove={() => removeFavorite(favorite)} />
        )}
        skeleton={<FacilityListSkeleton hasHeading />}
        emptyState={
          <EmptyState
            illustration="heart"
            title={t("favorites.emptyTitle")}
            message={t("favorites.emptyMessage")}
            action={{ label: t("common.findNearby"), onPress: () => openTab("Search") }}
          />
        }
      />
    </ScreenFrame>
  );
}
