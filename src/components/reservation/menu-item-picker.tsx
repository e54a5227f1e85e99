import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Category, MenuItemRead } from "@/api/generated";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { OptionSheet } from "@/components/ui/option-sheet";
import { getMenuIcon } from "@/constants/categories";
import { formatYen } from "@/lib/numbers";
import { joinDetails } from "@/lib/strings";

type MenuItemPickerProps = {
  category: Category;
  menuItems: MenuItemRead[];
  selectedId: string | undefined;
  onSelect: (menuItemId: string | undefined) => void;
};

/** A price of 0 is not shown: clinics list insured care without a price. */
function formatPrice(menuItem: MenuItemRead | undefined): string | undefined {
  return menuItem?.price_yen ? formatYen(menuItem.price_yen) : undefined;
}

export function MenuItemPicker({ category, menuItems, selectedId, onSelect }: MenuItemPickerProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedItem = menuItems.find((item) => item.id === selectedId);
  const itemOptions = menuItems.map((item) => ({ value: item.id, label: item.name, detail: formatPrice(item) }));

  if (menuItems.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={getMenuIcon(category)}
          title={selectedItem?.name ?? t("reserve.chooseMenu")}
          subtitle={joinDetails(formatPrice(selectedItem), t("common.optional"))}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t("menu.title")}
          options={[{ value: undefined, label: t("reserve.noMenu") }, ...itemOptions]}
          selectedValue={selectedItem?.id}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
