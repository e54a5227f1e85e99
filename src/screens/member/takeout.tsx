import { useState } from "react";
import { useTranslation } from "react-i18next";

import { isRetryableError } from "@/api/errors";
import { useFacilityQuery } from "@/api/facilities";
import type { OrderCreate, OrderRead } from "@/api/generated";
import { useMenuQuery } from "@/api/menu";
import { useCreateOrderMutation, usePickupTimesQuery } from "@/api/orders";
import { CheckoutBar } from "@/components/takeout/checkout-bar";
import { MenuItemCard } from "@/components/takeout/menu-item-card";
import { PickupTimePicker, PickupTimeSkeleton } from "@/components/takeout/pickup-time-picker";
import { QuantityControl } from "@/components/takeout/quantity-control";
import { EmptyState } from "@/components/ui/empty-state";
import { SectionHeading } from "@/components/ui/headings";
import { QueryList } from "@/components/ui/query-list";
import { QueryFallback } from "@/components/ui/query-view";
import { ScreenFrame } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { useMemberAction } from "@/hooks/use-member-action";
import { playSuccessHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/types";
import { createCartStore } from "@/stores/cart";

export function TakeoutScreen({ navigation, route }: ScreenProps<"Takeout">) {
  const { t } = useTranslation();
  const { facilityId } = route.params;
  const facility = useFacilityQuery(facilityId).data;
  const menuQuery = useMenuQuery(facilityId);
  const pickupTimesQuery = usePickupTimesQuery(facilityId);
  const createMutation = useCreateOrderMutation();
  const runAsMember = useMemberAction("order");

  const [cartStore] = useState(createCartStore);
  const [chosenPickupAt, setChosenPickupAt] = useState<string>();
  const pickupTimes = pickupTimesQuery.data;
  const offeredPickupAt = pickupTimes?.find((time) => !chosenPickupAt || time === chosenPickupAt);
  // A request that got no answer may have succeeded, so it stays repeatable after its time is no longer offered.
  const mayHaveOrdered = createMutation.isError && isRetryableError(createMutation.error);
  const pickupAt = mayHaveOrdered || createMutation.isPending ? chosenPickupAt : offeredPickupAt;
  const category = facility?.category ?? "takeout";

  function showOrder(order: OrderRead) {
    playSuccessHaptic();
    navigation.replace("Order", { orderId: order.id });
  }

  function submitOrder(request: Omit<OrderCreate, "facility_id">) {
    // A repeated request needs the same body to keep its Idempotency-Key, so the default time must not advance.
    setChosenPickupAt(request.pickup_at);
    runAsMember(() => createMutation.mutate({ ...request, facility_id: facilityId }, { onSuccess: showOrder }));
  }

  const showsOrderControls = menuQuery.isLoading || Boolean(menuQuery.data?.length);
  const header = showsOrderControls && (
    <>
      <SectionHeading title={t("takeout.pickupTime")} />
      {pickupTimes ? (
        <PickupTimePicker pickupTimes={pickupTimes} selectedTime={pickupAt} onSelect={setChosenPickupAt} />
      ) : (
        <QueryFallback query={pickupTimesQuery} skeleton={<PickupTimeSkeleton />} />
      )}
      <SectionHeading title={t("menu.title")} />
    </>
  );

  return (
    <ScreenFrame>
      <TopBar title={facility?.name ?? t("takeout.title")} />
      <QueryList
        query={menuQuery}
        header={header}
        renderItem={(menuItem) => (
          <MenuItemCard menuItem={menuItem} category={category}>
            <QuantityControl cartStore={cartStore} menuItem={menuItem} />
          </MenuItemCard>
        )}
        skeleton={<ListSkeleton rowCount={6} />}
        emptyState={
          <EmptyState
            illustration="takeout"
            title={t("menu.emptyTitle")}
            message={t("takeout.emptyMessage")}
            action={{ label: t("common.back"), onPress: navigation.goBack }}
          />
        }
      />
      {showsOrderControls && (
        <CheckoutBar
          cartStore={cartStore}
          menuItems={menuQuery.data ?? []}
          pickupAt={pickupAt}
          isBusy={createMutation.isPending}
          onSubmit={submitOrder}
        />
      )}
    </ScreenFrame>
  );
}
