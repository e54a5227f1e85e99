import type { QueryClient } from "@tanstack/react-query";

/** The first element of every query key. */
export type Resource =
  | "areas"
  | "availability"
  | "facility"
  | "favorites"
  | "history"
  | "map-pins"
  | "menu"
  | "points"
  | "profile"
  | "reservation"
  | "schedules"
  | "search"
  | "slots"
  | "staff-queue"
  | "staff-reservations"
  | "ticket";

export function invalidateResources(queryClient: QueryClient, resources: readonly Resource[]) {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => resources.includes(queryKey[0]) });
}
