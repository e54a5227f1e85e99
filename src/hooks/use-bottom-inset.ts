import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_HEIGHT = 66;
const MIN_BOTTOM_MARGIN = 16;

/** The gap to keep below the lowest control, on phones with and without a home bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_MARGIN);
}

/** The height that the home bar and, on a tab screen, the floating tab bar cover. */
export function useBottomInset(): number {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  return useBottomMargin() + (isTabScreen ? TAB_BAR_HEIGHT : 0);
}
