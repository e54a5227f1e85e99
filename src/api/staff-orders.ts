import { useMutation, useQuery } from "@tanstack/react-query";

import { applyOrderAction, listStaffOrders, type OrderAction } from "@/api/generated";
import { useFallbackPollingInterval } from "@/stores/live-updates";

export function useStaffOrdersQuery() {
  return useQuery({
    queryKey: ["staff-orders"],
    queryFn: async () => (await listStaffOrders()).data.items,
    refetchInterval: useFallbackPollingInterval(),
  });
}

export function useOrderActionMutation(orderId: string) {
  return useMutation({
    mutationFn: async (action: OrderAction) => (await applyOrderAction({ path: { order_id: orderId, action } })).data,
    meta: { invalidates: ["staff-orders"] },
  });
}
