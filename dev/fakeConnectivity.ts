import type { ConnectivityGateway } from "@/gateways/types";

type FakeConnectivity = ConnectivityGateway & { setOnline(isOnline: boolean): void };

export function createFakeConnectivity(isInitiallyOnline: boolean): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = isInitiallyOnline;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
