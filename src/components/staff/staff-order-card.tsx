import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffOrderRead } from "@/api/generated";
import { useOrderActionMutation } from "@/api/staff-orders";
import { ContactDetails } from "@/components/staff/contact-details";
import { OrderLines } from "@/components/takeout/order-lines";
import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Badge } from "@/components/ui/badge";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Text } from "@/components/ui/text";
import { StatusBadge } from "@/components/visit/status-badge";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { countMinutesBetween } from "@/lib/japan-time";
import { formatNumber, formatYen } from "@/lib/numbers";
import { joinClasses, joinDetails } from "@/lib/strings";
import { isOrderActive } from "@/lib/visits";
import { useLayout } from "@/providers/layout";
import { useServerTime } from "@/stores/clock";
import { useGuardedActions } from "@/stores/double-tap-guard";

function OrderButtons({ order }: { order: StaffOrderRead }) {
  const { t } = useTranslation();
  const actionMutation = useOrderActionMutation(order.id);
  const isReady = order.status === "ready";
  const buildGuardedProps = useGuardedActions(actionMutation);
  const actionProps = buildGuardedProps(isReady ? "picked-up" : "ready");

  return (
    <ButtonRow>
      <ConfirmButton
        className="grow"
        size="small"
        variant="secondary"
        label={t("common.cancel")}
        requiresConnection
        sheet={{
          title: t("order.cancelTitle"),
          message: joinDetails(order.code, order.contact_name, formatYen(order.total_yen)),
          confirmButton: { label: t("order.cancelConfirm"), ...buildActionButtonProps(actionMutation, "cancel") },
          dismissLabel: t("order.keep"),
        }}
      />
      <Button
        size="small"
        className="grow-[6]"
        icon={isReady ? "check" : "bell"}
        label={t(isReady ? "staffOrders.pickedUp" : "staffOrders.ready")}
        {...actionProps}
      />
    </ButtonRow>
  );
}

export function StaffOrderCard({ order }: { order: StaffOrderRead }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const lateMinutes = Math.floor(countMinutesBetween(order.pickup_at, useServerTime()));
  const isLate = isOrderActive(order) && lateMinutes > 0;

  const badges = (
    <View className={joinClasses("gap-1", isStacked ? "max-w-full flex-row flex-wrap" : "items-end")}>
      <StatusBadge status={order.status} />
      {isLate && (
        <Badge tone="danger" icon="clock" label={t("staffOrders.late", { minutes: formatNumber(lateMinutes) })} />
      )}
    </View>
  );

  return (
    <Card className={joinClasses("gap-3 border-2 p-3", isLate ? "border-danger" : "border-card")}>
      <AdaptiveRow className="items-start" trailing={badges}>
        <Text variant="cardTitle">{joinDetails(order.code, order.contact_name ?? t("staff.deletedAccount"))}</Text>
        <ContactDetails visit={order} />
      </AdaptiveRow>
      <OrderLines order={order} />
      {isOrderActive(order) && <OrderButtons order={order} />}
    </Card>
  );
}
