import "@/global.css";

import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { EventSocket } from "@/api/event-socket";
import { ToastHost } from "@/components/ui/toast-host";
import type { Gateways } from "@/gateways/types";
import { useStartup } from "@/hooks/use-startup";
import { NavigationRoot } from "@/navigation/navigation-root";
import { GatewaysContext } from "@/providers/gateways";
import { LayoutProvider } from "@/providers/layout";
import { QueryCacheProvider } from "@/providers/query-cache";
import { SessionEffects } from "@/providers/session-effects";
import { PaletteProvider } from "@/providers/theme";
import { useSessionStore } from "@/stores/session";

export function App({ gateways, eventSocket }: { gateways: Gateways; eventSocket: EventSocket }) {
  const isReady = useStartup(gateways);
  const sessionGeneration = useSessionStore((state) => state.generation);

  if (!isReady) return null;
  return (
    <GatewaysContext value={gateways}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LayoutProvider>
              <PaletteProvider>
                <QueryCacheProvider key={sessionGeneration}>
                  <NavigationRoot>
                    <SessionEffects eventSocket={eventSocket} />
                  </NavigationRoot>
                </QueryCacheProvider>
                <ToastHost />
              </PaletteProvider>
            </LayoutProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </GatewaysContext>
  );
}
