import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import type { MenuItemRead, OrderCreate } from "@/api/generated";
import { ActionBar } from "@/components/ui/action-bar";
import { AnimatedValue } from "@/components/ui/animated-value";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { countOrderedItems, priceCart } from "@/lib/cart";
import { formatYen } from "@/lib/numbers";
import { joinDetails } from "@/lib/strings";
import type { CartStore } from "@/stores/cart";

type CheckoutBarProps = {
  cartStore: CartStore;
  menuItems: MenuItemRead[];
  pickupAt: string | undefined;
  isBusy: boolean;
  onSubmit: (request: Omit<OrderCreate, "facility_id">) => void;
};

export function CheckoutBar({ cartStore, menuItems, pickupAt, isBusy, onSubmit }: CheckoutBarProps) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();
  const lines = useStore(cartStore, (state) => state.lines);
  const { orderLines, totalYen, changes } = priceCart(lines, menuItems);
  const isEmpty = orderLines.length === 0;
  useRetryDismissal(lines);
  useRetryDismissal(pickupAt);
  const submitLabel = pickupAt
    ? t("takeout.submit", { time: formatCompactDateTime(pickupAt) })
    : t("takeout.choosePickupTime");

  return (
    <ActionBar requiresConnection>
      {changes.length > 0 && (
        <Callout
          tone="warning"
          icon="alert"
          message={changes
            .map(({ seenItem: { name, price_yen }, currentItem }) =>
              currentItem
                ? t("takeout.repriced", {
                    name,
                    oldPrice: formatYen(price_yen),
                    newPrice: formatYen(currentItem.price_yen),
                  })
                : t("takeout.removed", { name }),
            )
            .join("\n")}
        />
      )}
      <View accessible className="flex-row items-center gap-2">
        <Text color="muted" className="flex-1">
          {joinDetails(t("order.itemCount", { count: countOrderedItems(orderLines) }), t("takeout.payAtPickup"))}
        </Text>
        <AnimatedValue variant="section" value={formatYen(totalYen)} />
      </View>
      <Button
        label={isEmpty ? t("takeout.addItems") : submitLabel}
        requiresConnection
        isDisabled={isEmpty || !pickupAt}
        isBusy={isBusy}
        onPress={() => pickupAt && onSubmit({ items: orderLines, pickup_at: pickupAt, expected_total_yen: totalYen })}
      />
      <DiscardGuard hasUnsavedInput={!isEmpty} />
    </ActionBar>
  );
}
