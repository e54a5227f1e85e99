import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Visit } from "@/api/history";
import { useCreateRatingMutation } from "@/api/ratings";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { StarInput, type StarValue } from "@/components/visit/stars";
import { useDateFormat } from "@/hooks/use-date-format";
import { showSuccessToast } from "@/lib/toast";
import { getVisitTime } from "@/lib/visits";

export function RatingSheet({ visit, onClose }: { visit: Visit; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const ratingMutation = useCreateRatingMutation();
  const [stars, setStars] = useState<StarValue>();
  const { facility } = visit;

  function finishRating() {
    showSuccessToast(t("rating.thanks"));
    onClose();
  }

  return (
    <Sheet onClose={onClose}>
      <View className="items-center gap-1.5 pb-1">
        <FacilityPhoto photoId={facility.photos[0]} category={facility.category} width={72} />
        <Text variant="headline" role="heading" className="text-center">
          {t("rating.title", { facility: facility.name })}
        </Text>
        <Text variant="label" weight="regular" color="muted">
          {formatDateTime(getVisitTime(visit))}
        </Text>
        <StarInput stars={stars} onChange={setStars} />
        <Text weight="bold" color={stars ? "foreground" : "muted"}>
          {stars ? t(`rating.starLabels.${stars}`) : t("rating.prompt")}
        </Text>
      </View>
      <Button
        label={t("rating.submit")}
        isDisabled={!stars}
        isBusy={ratingMutation.isPending}
        onPress={() => stars && ratingMutation.mutate({ source_id: visit.id, stars }, { onSuccess: finishRating })}
      />
    </Sheet>
  );
}
