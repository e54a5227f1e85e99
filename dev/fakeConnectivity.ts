import type { ConnectivityGateway } from "@/gateways/types";
import { createEmitter } from "@/lib/emitter";

type FakeConnectivity = ConnectivityGateway & { setOnline(isOnline: boolean): void };

export function createFakeConnectivity(isInitiallyOnline: boolean): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = isInitiallyOnline;

  return {
    subscribe(listener) {
      listener(isCurrentlyOnline);
      return changes.addListener(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emitValue(isOnline);
    },
  };
}
