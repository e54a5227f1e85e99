import { useTranslation } from "react-i18next";

import { useFavoriteMutation, useFavoritesQuery } from "@/api/favorites";
import type { FacilityDetail } from "@/api/generated";
import { IconButton } from "@/components/ui/icon-button";
import { useMemberAction } from "@/hooks/use-member-action";
import { playSelectionHaptic } from "@/lib/haptics";
import { getServerTime } from "@/stores/clock";
import { useIsOffline } from "@/stores/connection";

export function FavoriteButton({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runAsMember = useMemberAction("favorite");
  const favoriteMutation = useFavoriteMutation();
  const isFavorite = useFavoritesQuery().data?.some((favorite) => favorite.facility.id === facility.id) ?? false;

  function toggleFavorite() {
    playSelectionHaptic();
    favoriteMutation.mutate({
      favorite: { facility, created_at: new Date(getServerTime()).toISOString() },
      isFavorite: !isFavorite,
    });
  }

  return (
    <IconButton
      icon="heart"
      label={t(isFavorite ? "favorites.remove" : "favorites.add")}
      color={isFavorite ? "heart" : "foreground"}
      isFilled={isFavorite}
      isDisabled={isOffline}
      onPress={() => runAsMember(toggleFavorite)}
    />
  );
}
