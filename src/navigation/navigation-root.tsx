import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer, type Theme, useNavigationContainerRef } from "@react-navigation/native";

import { MEMBER_LINKING, STAFF_LINKING } from "@/navigation/linking";
import { RootStack } from "@/navigation/root-stack";
import { usePalette, useThemeName } from "@/providers/theme";
import { useIsStaff, useSessionStore } from "@/stores/session";

export function NavigationRoot() {
  const navigationRef = useNavigationContainerRef();
  const linking = useIsStaff() ? STAFF_LINKING : MEMBER_LINKING;
  const { background, card, border, foreground, link, danger } = usePalette();
  const theme: Theme = {
    dark: useThemeName() === "dark",
    fonts: DefaultTheme.fonts,
    colors: { background, card, border, text: foreground, primary: link, notification: danger },
  };

  function openSignInIfExpired() {
    if (useSessionStore.getState().hasExpired) navigationRef.navigate("SignIn", { reason: "expired" });
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking} onReady={openSignInIfExpired}>
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
