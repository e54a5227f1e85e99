import { useMutation, useQuery } from "@tanstack/react-query";

import { cancelOrder, createOrder, getOrder, listPickupTimes, type OrderCreate, type OrderRead } from "@/api/generated";
import { useVisitCacheWriter } from "@/api/history";
import { useIdempotentRequest } from "@/api/idempotency";
import { useListedItem } from "@/api/listed-item";
import { POLLING_INTERVAL_MS, useFallbackPollingInterval } from "@/stores/live-updates";

export function usePickupTimesQuery(facilityId: string) {
  return useQuery({
    queryKey: ["pickup-times", facilityId],
    queryFn: async () => (await listPickupTimes({ query: { facility_id: facilityId } })).data.items,
    // The earliest time drops out while the user fills the cart.
    refetchInterval: POLLING_INTERVAL_MS,
  });
}

export function useOrderQuery(orderId: string) {
  return useQuery({
    ...useListedItem<OrderRead>(["history"], orderId),
    queryKey: ["order", orderId],
    queryFn: async () => (await getOrder({ path: { order_id: orderId } })).data,
    refetchInterval: useFallbackPollingInterval(),
  });
}

export function useCreateOrderMutation() {
  return useMutation({
    mutationFn: useIdempotentRequest<OrderCreate, OrderRead>(createOrder<true>),
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: ["facility", "history", "menu", "pickup-times"] },
  });
}

export function useCancelOrderMutation(orderId: string) {
  return useMutation({
    mutationFn: async () => (await cancelOrder({ path: { order_id: orderId } })).data,
    onSuccess: useVisitCacheWriter(),
    meta: { invalidates: ["history", "order"] },
  });
}
