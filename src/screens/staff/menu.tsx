import { useTranslation } from "react-i18next";

import type { MenuItemRead } from "@/api/generated";
import { useMenuQuery } from "@/api/menu";
import { useStaffCategory, useStaffFacilityId } from "@/api/staff-facility";
import { useMenuItemAvailabilityMutation } from "@/api/staff-menu";
import { MenuItemCard } from "@/components/takeout/menu-item-card";
import { SingleActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { buildActionButtonProps } from "@/lib/action-button-props";
import type { ScreenProps } from "@/navigation/types";

function AvailabilityButton({ menuItem }: { menuItem: MenuItemRead }) {
  const { t } = useTranslation();
  const availabilityMutation = useMenuItemAvailabilityMutation(menuItem.id);
  const label = t(menuItem.available ? "menu.markSoldOut" : "menu.restock");

  return (
    <Button
      size="small"
      variant={menuItem.available ? "secondary" : "primary"}
      label={label}
      accessibilityLabel={`${label}: ${menuItem.name}`}
      {...buildActionButtonProps(availabilityMutation, !menuItem.available)}
    />
  );
}

export function StaffMenuScreen({ navigation }: ScreenProps<"StaffMenu">) {
  const { t } = useTranslation();
  const category = useStaffCategory();
  const menuQuery = useMenuQuery(useStaffFacilityId());

  return (
    <ScreenFrame>
      <TopBar title={t("menu.title")} />
      <QueryList
        query={menuQuery}
        renderItem={(menuItem) => (
          <MenuItemCard
            menuItem={menuItem}
            category={category}
            onPress={() => navigation.navigate("MenuItemEditor", { menuItem })}
          >
            <AvailabilityButton menuItem={menuItem} />
          </MenuItemCard>
        )}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            illustration={CATEGORY_TRAITS[category].illustration}
            title={t("menu.emptyTitle")}
            message={t("menu.emptyMessage")}
          />
        }
      />
      <SingleActionBar icon="add" label={t("menu.add")} onPress={() => navigation.navigate("MenuItemEditor")} />
    </ScreenFrame>
  );
}
