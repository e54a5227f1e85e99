import type * as Api from "@/api/generated";

import { buildClaim, buildCoupon, SERVER_TIME } from "../builders";
import { appendRow, buildPage, defineRoute, getRowById } from "../route";

export const couponRoutes = [
  defineRoute<Api.ListCouponsData, Api.PageCouponRead>("GET", "/coupons", ({ state, query }) => {
    const coupons = state.coupons
      .filter((coupon) => !query.claimed_only || coupon.claim)
      .filter((coupon) => !query.genre || coupon.genre === query.genre);
    return buildPage(coupons, query.cursor);
  }),
  defineRoute<Api.GetClaimedCouponData, Api.CouponRead>("GET", "/coupons/{coupon_id}", ({ state, path }) =>
    getRowById(state.coupons, path.coupon_id),
  ),
  defineRoute<Api.ClaimCouponData, Api.ClaimRead>(
    "POST",
    "/coupons/{coupon_id}/claim",
    ({ state, path }) => Object.assign(getRowById(state.coupons, path.coupon_id), { claim: buildClaim() }).claim,
  ),
  defineRoute<Api.RedeemCouponData, Api.ClaimRead>(
    "POST",
    "/coupons/{coupon_id}/use",
    ({ state, path }) =>
      Object.assign(getRowById(state.coupons, path.coupon_id), { claim: buildClaim({ used_at: SERVER_TIME }) }).claim,
  ),
  defineRoute<Api.ListStaffCouponsData, Api.PageStaffCouponRead>("GET", "/staff/coupons", ({ state, query }) =>
    buildPage(state.coupons, query.cursor),
  ),
  defineRoute<Api.CreateCouponData, Api.StaffCouponRead>("POST", "/staff/coupons", ({ state, body }) =>
    appendRow(state.coupons, buildCoupon(body)),
  ),
  defineRoute<Api.UpdateCouponData, Api.StaffCouponRead>("PUT", "/staff/coupons/{coupon_id}", ({ state, path, body }) =>
    Object.assign(getRowById(state.coupons, path.coupon_id), body),
  ),
  defineRoute<Api.EndCouponData, Api.StaffCouponRead>("POST", "/staff/coupons/{coupon_id}/end", ({ state, path }) =>
    Object.assign(getRowById(state.coupons, path.coupon_id), { is_ended: true }),
  ),
];
