import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

import { useGateways } from "@/providers/gateways";
import { updatePosition } from "@/stores/location";

/** Measures the position when the screen gains focus, and when the user returns from the phone's settings. */
export function usePositionUpdates({ canPrompt }: { canPrompt: boolean }) {
  const { location } = useGateways();

  useFocusEffect(
    useCallback(() => {
      void updatePosition(location, { canPrompt });
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") void updatePosition(location, { canPrompt: false });
      });
      return () => subscription.remove();
    }, [location, canPrompt]),
  );
}
