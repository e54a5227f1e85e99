import { useInfiniteQuery, useMutation } from "@tanstack/react-query";

import {
  type CouponInput,
  createCoupon,
  endCoupon,
  listStaffCoupons,
  type StaffCouponRead,
  updateCoupon,
} from "@/api/generated";
import { useIdempotentRequest } from "@/api/idempotency";
import { CURSOR_PAGING, flattenPages } from "@/api/pagination";

export function useStaffCouponsQuery() {
  return useInfiniteQuery({
    queryKey: ["staff-coupons"],
    queryFn: async ({ pageParam }) => (await listStaffCoupons({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: flattenPages,
  });
}

/** Creates a coupon when couponId is undefined. */
export function useSaveCouponMutation(couponId: string | undefined) {
  const sendCreateRequest = useIdempotentRequest<CouponInput, StaffCouponRead>(createCoupon<true>);
  return useMutation({
    mutationFn: async (body: CouponInput) =>
      couponId ? (await updateCoupon({ path: { coupon_id: couponId }, body })).data : sendCreateRequest(body),
    meta: { invalidates: ["staff-coupons"], inlineErrorCodes: ["max_uses_below_claimed"] },
  });
}

export function useEndCouponMutation() {
  return useMutation({
    mutationFn: async (couponId: string) => (await endCoupon({ path: { coupon_id: couponId } })).data,
    meta: { invalidates: ["staff-coupons"] },
  });
}
