import { onlineManager } from "@tanstack/react-query";
import { create } from "zustand";

export const useConnectionStore = create(() => ({ isOffline: false, isServerUnreachable: false, needsRefetch: false }));

export function setOnline(isOnline: boolean) {
  onlineManager.setOnline(isOnline);
  useConnectionStore.setState({ isOffline: !isOnline });
}

export function setServerReachable(isReachable: boolean) {
  useConnectionStore.setState({ isServerUnreachable: !isReachable });
  if (!isReachable) useConnectionStore.setState({ needsRefetch: true });
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.isOffline);
}

/** True while writes are disabled: the phone has no network, or the server does not answer. */
export function useIsDisconnected(): boolean {
  return useConnectionStore((state) => state.isOffline || state.isServerUnreachable);
}
