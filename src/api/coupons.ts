import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import {
  claimCoupon,
  type CouponRead,
  getClaimedCoupon,
  listCoupons,
  type ListCouponsData,
  redeemCoupon,
} from "@/api/generated";
import { useListedItem } from "@/api/listed-item";
import { CURSOR_PAGING, flattenPages } from "@/api/pagination";
import { useIsSignedIn } from "@/stores/session";

const AFFECTED_RESOURCES = ["coupons", "points", "profile"] as const;

export function useCouponsQuery(parameters: ListCouponsData["query"]) {
  return useInfiniteQuery({
    // A member's list has their claims, so signing in must change the key.
    queryKey: ["coupons", "list", parameters, useIsSignedIn()],
    queryFn: async ({ pageParam }) => (await listCoupons({ query: { ...parameters, cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: flattenPages,
  });
}

export function useClaimedCouponQuery(couponId: string) {
  const listedCoupon = useListedItem<CouponRead>(["coupons", "list"], couponId);
  return useQuery({
    // Just after a claim, the list does not have its code yet.
    ...(listedCoupon?.initialData.claim ? listedCoupon : undefined),
    queryKey: ["coupons", couponId],
    queryFn: async () => (await getClaimedCoupon({ path: { coupon_id: couponId } })).data,
  });
}

export function useClaimCouponMutation() {
  return useMutation({
    mutationFn: async (couponId: string) => (await claimCoupon({ path: { coupon_id: couponId } })).data,
    meta: { invalidates: AFFECTED_RESOURCES },
  });
}

export function useRedeemCouponMutation() {
  return useMutation({
    mutationFn: async (couponId: string) => (await redeemCoupon({ path: { coupon_id: couponId } })).data,
    meta: { invalidates: ["coupons"] },
  });
}
