import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { FacilityListing } from "@/api/generated";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatDistance, type Position } from "@/lib/geo";
import { formatNumber } from "@/lib/numbers";

type FacilityBylineProps = { facility: FacilityListing; origin: Position | null };

/** The rating, the category and the distance from origin. */
export function FacilityByline({ facility, origin }: FacilityBylineProps) {
  const { t } = useTranslation();
  const rating = facility.rating_avg.toFixed(1);
  const category = t(`categories.${facility.category}`);

  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      {/* Each separator follows its text, so that no wrapped line starts with one. */}
      <View className="flex-row items-center gap-1">
        {facility.rating_count === 0 ? (
          <Text variant="detail" weight="bold" color="link">
            {t("facility.new")}
          </Text>
        ) : (
          <>
            <Icon name="star" size={13} color="star" isFilled />
            <Text variant="detail" weight="bold" aria-label={t("facility.ratingLabel", { rating })}>
              {rating}
            </Text>
            <Text variant="detail" color="muted">{`(${formatNumber(facility.rating_count)})`}</Text>
          </>
        )}
        <Text aria-hidden variant="detail" color="muted">
          ·
        </Text>
      </View>
      <Text variant="detail" color="muted">
        {origin ? `${category} ·` : category}
      </Text>
      {origin && (
        <Text variant="detail" color="muted">
          {formatDistance(origin, facility)}
        </Text>
      )}
    </View>
  );
}
