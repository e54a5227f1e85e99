import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Visit } from "@/api/history";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps } from "@/components/ui/button";
import { RatingSheet } from "@/components/visit/rating-sheet";
import { Stars } from "@/components/visit/stars";
import { buildRebookParams } from "@/lib/visits";

export function hasPastVisitActions(visit: Visit): boolean {
  return !visit.is_upcoming && (visit.facility.reserve_enabled || visit.can_rate || visit.rating_stars !== null);
}

export function PastVisitActions({ visit, size }: { visit: Visit; size?: ButtonProps["size"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRating, setIsRating] = useState(false);

  return (
    <View className="min-h-11 flex-row items-center gap-2">
      {visit.facility.reserve_enabled && (
        <View className="flex-1">
          <Button
            size={size}
            variant="secondary"
            icon="rebook"
            label={t("history.rebook")}
            requiresConnection
            onPress={() => navigation.navigate("Reserve", buildRebookParams(visit))}
          />
        </View>
      )}
      {visit.can_rate && (
        <View className="min-w-[144px] flex-1">
          <Button
            size={size}
            icon="star"
            label={t("rating.open")}
            requiresConnection
            onPress={() => setIsRating(true)}
          />
        </View>
      )}
      {visit.rating_stars !== null && (
        <View className="flex-1 items-center">
          <Stars stars={visit.rating_stars} />
        </View>
      )}
      {isRating && <RatingSheet visit={visit} onClose={() => setIsRating(false)} />}
    </View>
  );
}

export function PastVisitActionBar({ visit }: { visit: Visit }) {
  if (!hasPastVisitActions(visit)) return null;
  return (
    <ActionBar requiresConnection>
      <PastVisitActions visit={visit} />
    </ActionBar>
  );
}
