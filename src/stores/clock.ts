import { create } from "zustand";

import { getJapanDate } from "@/lib/japan-time";

const TICK_INTERVAL_MS = 10_000;
// The Date header has one-second resolution and arrives late, so smaller differences are noise.
const OFFSET_TOLERANCE_MS = 3000;

const useClockStore = create(() => ({ now: Date.now(), serverOffsetMs: 0 }));

export function convertToServerTime(phoneTime: number): number {
  return phoneTime + useClockStore.getState().serverOffsetMs;
}

export function getServerTime(): number {
  return convertToServerTime(Date.now());
}

export function synchronizeClock(serverTime: number) {
  if (Math.abs(serverTime - getServerTime()) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ now: serverTime, serverOffsetMs: serverTime - Date.now() });
  }
}

export function updateClock() {
  useClockStore.setState({ now: getServerTime() });
}

/** Returns the function that stops the clock. */
export function startClock() {
  updateClock();
  const timer = setInterval(updateClock, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useServerTime(): number {
  return useClockStore((state) => state.now);
}

/** Today's date in Japan by the server's clock, even when the phone's clock is wrong. */
export function useToday(): string {
  return useClockStore((state) => getJapanDate(state.now));
}
