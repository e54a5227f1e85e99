import { focusManager } from "@tanstack/react-query";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { renewAccessToken } from "@/api/account";
import type { Gateways } from "@/gateways/types";
import { i18n, resolveLanguage } from "@/i18n";
import { startClock, updateClock } from "@/stores/clock";
import { setOnline } from "@/stores/connection";
import { useDeviceStore } from "@/stores/device";
import { usePreferencesStore } from "@/stores/preferences";
import { useSearchStore } from "@/stores/search";
import { persistSessionChanges, restoreSession } from "@/stores/session";

void SplashScreen.preventAutoHideAsync();

/** Restores stored state and connects the app to the phone's. Returns true once the first screen can render. */
export function useStartup({ connectivity, tokenStorage }: Gateways): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Storage that cannot be read leaves the defaults in place; it must not block the launch.
    void Promise.allSettled([
      restoreSession(tokenStorage),
      usePreferencesStore.persist.rehydrate(),
      useSearchStore.persist.rehydrate(),
      useDeviceStore.persist.rehydrate(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
      return renewAccessToken();
    });
  }, [tokenStorage]);

  useEffect(() => persistSessionChanges(tokenStorage), [tokenStorage]);
  useEffect(() => connectivity.subscribe(setOnline), [connectivity]);
  useEffect(() => usePreferencesStore.subscribe(({ language }) => i18n.changeLanguage(resolveLanguage(language))), []);
  useEffect(() => startClock(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      updateClock();
      focusManager.setFocused(appState === "active");
    });
    return () => subscription.remove();
  }, []);

  return isReady;
}
