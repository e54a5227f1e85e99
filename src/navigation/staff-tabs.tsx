import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { FloatingTabBar } from "@/navigation/floating-tab-bar";
import type { StaffTabParams } from "@/navigation/types";
import { StaffFacilityScreen } from "@/screens/staff/facility";
import { StaffOrdersScreen } from "@/screens/staff/orders";
import { StaffQueueScreen } from "@/screens/staff/queue";
import { StaffReservationsScreen } from "@/screens/staff/reservations";

const Tabs = createBottomTabNavigator<StaffTabParams>();

const TAB_ICONS = {
  StaffQueue: "queue",
  StaffReservations: "calendarDays",
  StaffOrders: "takeout",
  StaffFacility: "store",
} as const;

export function StaffTabs() {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} icons={TAB_ICONS} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="StaffQueue" component={StaffQueueScreen} options={{ title: t("tabs.queue") }} />
      <Tabs.Screen
        name="StaffReservations"
        component={StaffReservationsScreen}
        options={{ title: t("tabs.reservations") }}
      />
      <Tabs.Screen name="StaffOrders" component={StaffOrdersScreen} options={{ title: t("tabs.orders") }} />
      <Tabs.Screen name="StaffFacility" component={StaffFacilityScreen} options={{ title: t("tabs.facility") }} />
    </Tabs.Navigator>
  );
}
