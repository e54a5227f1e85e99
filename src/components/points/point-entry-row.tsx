import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PointEntryRead } from "@/api/generated";
import { Card } from "@/components/ui/card";
import { IllustrationTile } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { CATEGORY_TRAITS, GIFT_TILE, STAR_TILE } from "@/constants/categories";
import { useDateFormat } from "@/hooks/use-date-format";
import { getJapanDate } from "@/lib/japan-time";
import { formatNumber } from "@/lib/numbers";
import { joinDetails } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

function getEntryTile({ reason, facility }: PointEntryRead) {
  if (reason === "rating") return STAR_TILE;
  return facility ? CATEGORY_TRAITS[facility.category] : GIFT_TILE;
}

export function PointEntryRow({ entry }: { entry: PointEntryRead }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const { formatDate } = useDateFormat();
  const { illustration, tint } = getEntryTile(entry);
  const isCredit = entry.delta > 0;

  return (
    <Card accessible className="-mb-1 flex-row items-center gap-3 py-3 pl-3 pr-4">
      {!isStacked && <IllustrationTile name={illustration} tint={tint} size={46} />}
      <View className="flex-1">
        <Text weight="bold" numberOfLines={2}>
          {entry.facility?.name ?? entry.coupon_text}
        </Text>
        <Text variant="detail" color="muted">
          {joinDetails(t(`points.reasons.${entry.reason}`), formatDate(getJapanDate(entry.created_at), "short"))}
        </Text>
      </View>
      <Text variant="section" color={isCredit ? "success" : "foreground"}>
        {`${isCredit ? "+" : "−"}${formatNumber(Math.abs(entry.delta))}`}
      </Text>
    </Card>
  );
}
