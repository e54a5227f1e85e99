import type { Position } from "@/lib/geo";
import { useLocationStore } from "@/stores/location";
import { useSearchStore } from "@/stores/search";

/** The chosen area or else the current position: the point from which Search and Map measure distances. */
export function useSearchOrigin(): Position | null {
  const area = useSearchStore((state) => state.area);
  const position = useLocationStore((state) => state.position);
  return area ?? position;
}
