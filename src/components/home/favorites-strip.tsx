import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFavoritesQuery } from "@/api/favorites";
import { FacilityByline } from "@/components/facility/facility-byline";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Callout } from "@/components/ui/callout";
import { SectionHeading } from "@/components/ui/headings";
import { ScrollRow } from "@/components/ui/scroll-row";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

const MAX_TILE_COUNT = 8;
const TILE_WIDTH = 164;

export function FavoritesStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favorites = useFavoritesQuery().data;

  if (!favorites) return null;

  const seeAllAction = {
    label: t("common.seeAll"),
    accessibilityLabel: `${t("favorites.title")}: ${t("common.seeAll")}`,
    onPress: () => navigation.navigate("Favorites"),
  };
  return (
    <>
      <SectionHeading title={t("favorites.title")} action={favorites.length > 0 ? seeAllAction : undefined} />
      {favorites.length === 0 ? (
        <Callout tone="neutral" illustration="heart" message={t("favorites.emptyMessage")} />
      ) : (
        <ScrollRow>
          {favorites.slice(0, MAX_TILE_COUNT).map(({ facility }) => (
            <Touchable
              key={facility.id}
              className="mr-1"
              style={{ width: TILE_WIDTH }}
              onPress={() => navigation.navigate("Facility", { facilityId: facility.id })}
            >
              <FacilityPhoto
                photoId={facility.photos[0]}
                category={facility.category}
                width={TILE_WIDTH}
                height={108}
              />
              <Text variant="label" weight="bold" numberOfLines={1} className="mt-1.5">
                {facility.name}
              </Text>
              <FacilityByline facility={facility} origin={null} />
            </Touchable>
          ))}
        </ScrollRow>
      )}
    </>
  );
}
