import { Appearance } from "react-native";

import type { AppearanceGateway } from "@/gateways/types";

export const appearanceGateway: AppearanceGateway = {
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
