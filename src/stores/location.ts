import { getDistance } from "geolib";
import { create } from "zustand";

import type { LocationGateway } from "@/gateways/types";
import type { Position } from "@/lib/geo";
import { applyTimeout } from "@/lib/timeout";

const POSITION_TIMEOUT_MS = 10_000;
// A new position starts a new search, so GPS drift below this distance is ignored.
const MIN_MOVEMENT_METERS = 50;

export type LocationFailure = "denied" | "unavailable";

type LocationState = {
  status: "pending" | "available" | LocationFailure;
  position: Position | null;
};

export const useLocationStore = create<LocationState>(() => ({ status: "pending", position: null }));

async function measurePosition(location: LocationGateway): Promise<LocationState> {
  const previousPosition = useLocationStore.getState().position;
  const position = await applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS).catch(() => previousPosition);
  if (!position) return { status: "unavailable", position: null };
  const hasMoved = !previousPosition || getDistance(previousPosition, position) >= MIN_MOVEMENT_METERS;
  return { status: "available", position: hasMoved ? position : previousPosition };
}

export async function updatePosition(location: LocationGateway, { canPrompt }: { canPrompt: boolean }) {
  let permission = await location.getPermission();
  if (permission === "undetermined" && canPrompt) permission = await location.requestPermission();

  if (permission === "granted") {
    useLocationStore.setState(await measurePosition(location));
  } else if (permission === "denied" || canPrompt) {
    useLocationStore.setState({ status: "denied", position: null });
  }
}

export function useLocationFailure(): LocationFailure | undefined {
  return useLocationStore(({ status }) => (status === "denied" || status === "unavailable" ? status : undefined));
}
