import { create } from "zustand";

import type { PushGateway } from "@/gateways/types";

export const POLLING_INTERVAL_MS = 30_000;

type LiveUpdatesState = { isSocketConnected: boolean; pushChannelId: string | null; isPushUnavailable: boolean };

export const useLiveUpdatesStore = create<LiveUpdatesState>(() => ({
  isSocketConnected: false,
  pushChannelId: null,
  isPushUnavailable: false,
}));

export function setSocketConnected(isSocketConnected: boolean) {
  useLiveUpdatesStore.setState({ isSocketConnected });
}

export async function registerForPush(push: PushGateway, { canPrompt }: { canPrompt: boolean }) {
  const permission = await push.permission();
  if (permission === "undetermined" && !canPrompt) return;
  const pushChannelId = permission === "denied" ? null : await push.register().catch(() => null);
  useLiveUpdatesStore.setState({ pushChannelId, isPushUnavailable: pushChannelId === null });
}

/** A refetchInterval for queries that the socket keeps current while it is connected. */
export function useFallbackPollingInterval(): number | false {
  return useLiveUpdatesStore((state) => !state.isSocketConnected && POLLING_INTERVAL_MS);
}
