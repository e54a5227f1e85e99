import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Category, MenuItemRead } from "@/api/generated";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatYen } from "@/lib/numbers";
import { joinClasses, joinDetails } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

type MenuItemCardProps = PropsWithChildren<{ menuItem: MenuItemRead; category: Category; onPress?: () => void }>;

/** children are the controls. In the compact layout they share a second row with the price. */
export function MenuItemCard({ menuItem, category, onPress, children }: MenuItemCardProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const Summary = onPress ? Touchable : View;
  const priceText = joinDetails(formatYen(menuItem.price_yen), !menuItem.available && t("menu.soldOut"));
  const price = (
    <Text variant="label" weight="regular" color="muted">
      {priceText}
    </Text>
  );

  return (
    <Card className="-mb-1 flex-row flex-wrap items-center justify-end gap-x-2 p-3">
      <Summary
        className={joinClasses("grow flex-row items-center gap-3", isCompact ? "basis-full" : "basis-40")}
        aria-label={onPress && joinDetails(menuItem.name, priceText)}
        onPress={onPress}
      >
        <View className={menuItem.available ? "opacity-100" : "opacity-40"}>
          <FacilityPhoto photoId={menuItem.photo} category={category} width={isCompact ? 48 : 64} />
        </View>
        <View className="flex-1">
          <Text weight="bold" color={menuItem.available ? "foreground" : "muted"}>
            {menuItem.name}
          </Text>
          {!isCompact && price}
        </View>
      </Summary>
      {isCompact && <View className="grow py-3">{price}</View>}
      {children}
    </Card>
  );
}
