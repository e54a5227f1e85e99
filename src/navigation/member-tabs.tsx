import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { FloatingTabBar } from "@/navigation/floating-tab-bar";
import type { MemberTabParams } from "@/navigation/types";
import { AccountScreen } from "@/screens/account/account";
import { HistoryScreen } from "@/screens/member/history";
import { HomeScreen } from "@/screens/member/home";
import { MapScreen } from "@/screens/member/map";
import { SearchScreen } from "@/screens/member/search";

const Tabs = createBottomTabNavigator<MemberTabParams>();

const TAB_ICONS = { Home: "home", Search: "search", Map: "map", History: "history", Account: "account" } as const;

export function MemberTabs() {
  const { t } = useTranslation();

  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} icons={TAB_ICONS} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={{ title: t("tabs.home") }} />
      <Tabs.Screen name="Search" component={SearchScreen} options={{ title: t("tabs.search") }} />
      <Tabs.Screen name="Map" component={MapScreen} options={{ title: t("tabs.map") }} />
      <Tabs.Screen name="History" component={HistoryScreen} options={{ title: t("tabs.history") }} />
      <Tabs.Screen name="Account" component={AccountScreen} options={{ title: t("tabs.account") }} />
    </Tabs.Navigator>
  );
}
