import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type PropsWithChildren, useState } from "react";
import { View } from "react-native";

import { MEMBER_LINKING, STAFF_LINKING } from "@/navigation/linking";
import { RootStack } from "@/navigation/root-stack";
import { usePalette, useThemeName } from "@/providers/theme";
import { useIsStaff } from "@/stores/session";
import { useSheetStore } from "@/stores/sheets";

/** children mount once the navigator is ready. */
export function NavigationRoot({ children }: PropsWithChildren) {
  const [isReady, setIsReady] = useState(false);
  const hasOpenSheet = useSheetStore((state) => state.openSheetCount > 0);
  const linking = useIsStaff() ? STAFF_LINKING : MEMBER_LINKING;
  const { background, card, border, foreground, link, danger } = usePalette();
  const theme: Theme = {
    dark: useThemeName() === "dark",
    fonts: DefaultTheme.fonts,
    colors: { background, card, border, text: foreground, primary: link, notification: danger },
  };

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={() => setIsReady(true)}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={hasOpenSheet} className="flex-1">
          <RootStack />
        </View>
      </BottomSheetModalProvider>
      {isReady && children}
    </NavigationContainer>
  );
}
