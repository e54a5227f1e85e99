import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffOrderRead } from "@/api/generated";
import { useOrderActionMutation } from "@/api/staff-orders";
import { ContactDetails } from "@/components/staff/contact-details";
import { OrderLines } from "@/components/takeout/order-lines";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Text } from "@/components/ui/text";
import { StatusBadge } from "@/components/visit/status-badge";
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { countMinutesBetween } from "@/lib/japan-time";
import { formatNumber, formatYen } from "@/lib/numbers";
import { joinClasses, joinDetails } from "@/lib/strings";
import { isOrderActive } from "@/lib/visits";
import { useServerTime } from "@/stores/clock";

function OrderButtons({ order }: { order: StaffOrderRead }) {
  const { t } = useTranslation();
  const actionMutation = useOrderActionMutation(order.id);
  const isReady = order.status === "ready";
  const actionProps = useDoubleTapGuard(buildActionButtonProps(actionMutation, isReady ? "picked-up" : "ready"));

  return (
    <View className="flex-row gap-2">
      <ConfirmButton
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
        className="grow"
        icon={isReady ? "check" : "bell"}
        label={t(isReady ? "staffOrders.pickedUp" : "staffOrders.ready")}
        {...actionProps}
      />
    </View>
  );
}

export function StaffOrderCard({ order }: { order: StaffOrderRead }) {
  const { t } = useTranslation();
  const lateMinutes = Math.floor(countMinutesBetween(order.pickup_at, useServerTime()));
  const isLate = isOrderActive(order) && lateMinutes > 0;

  return (
    <Card className={joinClasses("gap-3 border-2 p-3", isLate ? "border-danger" : "border-card")}>
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="cardTitle">{joinDetails(order.code, order.contact_name ?? t("staff.deletedAccount"))}</Text>
          <ContactDetails visit={order} />
        </View>
        <View className="items-end gap-1">
          <StatusBadge status={order.status} />
          {isLate && (
            <Badge tone="danger" icon="clock" label={t("staffOrders.late", { minutes: formatNumber(lateMinutes) })} />
          )}
        </View>
      </View>
      <OrderLines order={order} />
      {isOrderActive(order) && <OrderButtons order={order} />}
    </Card>
  );
}
