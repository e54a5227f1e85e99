import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import type { NotificationTarget } from "@/gateways/types";
import { useOpenVisit } from "@/hooks/use-open-visit";
import { useGateways } from "@/providers/gateways";
import { useIsStaff } from "@/stores/session";

/** Opens a tapped notification's visit or, for staff, the list that holds it. */
export function useNotificationTaps() {
  const navigation = useNavigation();
  const { localNotifications } = useGateways();
  const isStaff = useIsStaff();
  const openVisit = useOpenVisit();

  const openTarget = useEffectEvent(({ visit_kind, visit_id }: NotificationTarget) => {
    if (!isStaff) return openVisit(visit_kind, visit_id);
    navigation.navigate(
      "StaffTabs",
      { screen: visit_kind === "order" ? "StaffOrders" : "StaffReservations" },
      { pop: true },
    );
  });

  useEffect(() => localNotifications.onTap((target) => openTarget(target)), [localNotifications]);
}
