import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OrderRead } from "@/api/generated";
import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Text } from "@/components/ui/text";
import { formatYen } from "@/lib/numbers";

export function OrderLines({ order }: { order: Pick<OrderRead, "items" | "total_yen"> }) {
  const { t } = useTranslation();

  return (
    <View className="gap-1.5">
      {order.items.map(({ name, qty, price_yen }, index) => (
        <View key={index} accessible className="flex-row gap-2">
          <Text weight="bold" className="min-w-7">{`${qty} ×`}</Text>
          <AdaptiveRow
            className="flex-1 justify-end"
            trailing={<Text color="muted">{formatYen(price_yen * qty)}</Text>}
          >
            <Text>{name}</Text>
          </AdaptiveRow>
        </View>
      ))}
      <View accessible className="flex-row items-center justify-between">
        <Text variant="detail" color="muted">
          {t("order.total")}
        </Text>
        <Text variant="section">{formatYen(order.total_yen)}</Text>
      </View>
    </View>
  );
}
