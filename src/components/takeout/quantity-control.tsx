import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { MenuItemRead } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { Stepper } from "@/components/ui/stepper";
import { playSelectionHaptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { type CartStore, MAX_LINE_COUNT, MAX_QUANTITY } from "@/stores/cart";

export function QuantityControl({ cartStore, menuItem }: { cartStore: CartStore; menuItem: MenuItemRead }) {
  const { t } = useTranslation();
  const quantity = useStore(
    cartStore,
    ({ lines }) => lines.find((line) => line.menuItem.id === menuItem.id)?.quantity ?? 0,
  );
  const setQuantity = useStore(cartStore, (state) => state.setQuantity);

  function addItem() {
    if (cartStore.getState().lines.length >= MAX_LINE_COUNT)
      return showToast({ kind: "error", title: t("takeout.tooManyLines", { limit: MAX_LINE_COUNT }) });
    playSelectionHaptic();
    setQuantity(menuItem, 1);
  }

  if (!menuItem.available) return null;
  if (quantity === 0)
    return (
      <Button
        size="small"
        variant="secondary"
        label={t("common.add")}
        accessibilityLabel={`${t("common.add")}: ${menuItem.name}`}
        onPress={addItem}
      />
    );
  return (
    <Stepper
      label={menuItem.name}
      min={0}
      max={MAX_QUANTITY}
      value={quantity}
      onChange={(value) => setQuantity(menuItem, value)}
    />
  );
}
