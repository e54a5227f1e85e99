import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { type PropsWithChildren, useState } from "react";

import { MEMBER_LINKING, STAFF_LINKING } from "@/navigation/linking";
import { RootStack } from "@/navigation/root-stack";
import { usePalette, useThemeName } from "@/providers/theme";
import { useIsStaff } from "@/stores/session";

/** children mount once the navigator is ready. */
export function NavigationRoot({ children }: PropsWithChildren) {
  const [isReady, setIsReady] = useState(false);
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
        <RootStack />
      </BottomSheetModalProvider>
      {isReady && children}
    </NavigationContainer>
  );
}
