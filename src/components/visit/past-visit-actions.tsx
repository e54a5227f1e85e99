import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Visit } from "@/api/history";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, type ButtonProps, ButtonRow } from "@/components/ui/button";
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
    <ButtonRow>
      {visit.facility.reserve_enabled && (
        <Button
          className="min-w-[40%] grow"
          size={size}
          variant={visit.can_rate || size === "small" ? "secondary" : "primary"}
          icon="rebook"
          label={t("history.rebook")}
          requiresConnection
          onPress={() => navigation.navigate("Reserve", buildRebookParams(visit))}
        />
      )}
      {visit.can_rate && (
        <Button
          className="min-w-[40%] grow"
          size={size}
          icon="star"
          label={t("rating.open")}
          requiresConnection
          onPress={() => setIsRating(true)}
        />
      )}
      {visit.rating_stars !== null && (
        <View className="min-h-11 min-w-[40%] grow items-center justify-center">
          <Stars stars={visit.rating_stars} />
        </View>
      )}
      {isRating && <RatingSheet visit={visit} onClose={() => setIsRating(false)} />}
    </ButtonRow>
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
