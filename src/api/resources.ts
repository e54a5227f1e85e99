import type { QueryClient } from "@tanstack/react-query";

/** The first element of every query key. */
export type Resource =
  | "areas"
  | "availability"
  | "coupons"
  | "facility"
  | "favorites"
  | "history"
  | "map-pins"
  | "menu"
  | "order"
  | "pickup-times"
  | "points"
  | "profile"
  | "reservation"
  | "schedules"
  | "search"
  | "slots"
  | "staff-coupons"
  | "staff-orders"
  | "staff-queue"
  | "staff-reservations"
  | "ticket";

export function invalidateResources(queryClient: QueryClient, resources: readonly Resource[]) {
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => resources.includes(queryKey[0]) });
}
