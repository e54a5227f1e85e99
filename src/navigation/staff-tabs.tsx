import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { FacilityDetail } from "@/api/generated";
import { useStaffFacilityQuery } from "@/api/staff-facility";
import { TabHeading } from "@/components/ui/headings";
import { Screen } from "@/components/ui/screen";
import { HeroListSkeleton } from "@/components/ui/skeleton-layouts";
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

function getInitialTab(facility: FacilityDetail | undefined): keyof StaffTabParams {
  if (!facility || facility.queue_enabled) return "StaffQueue";
  if (facility.reserve_enabled) return "StaffReservations";
  return facility.takeout_enabled ? "StaffOrders" : "StaffFacility";
}

export function StaffTabs() {
  const { t } = useTranslation();
  const facilityQuery = useStaffFacilityQuery();
  const [initialTab, setInitialTab] = useState<keyof StaffTabParams>();

  if (!initialTab && !facilityQuery.isLoading) setInitialTab(getInitialTab(facilityQuery.data));
  if (!initialTab)
    return (
      <Screen>
        <TabHeading title={t("common.appName")} overline={t("common.loading")} />
        <HeroListSkeleton />
      </Screen>
    );

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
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
