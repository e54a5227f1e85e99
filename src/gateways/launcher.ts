import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

import type { LauncherGateway } from "@/gateways/types";

export const launcherGateway: LauncherGateway = {
  openSettings: () => Linking.openSettings(),
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
  dialPhoneNumber: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`),
};
