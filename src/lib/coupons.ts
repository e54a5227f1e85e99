import type { CouponRead } from "@/api/generated";
import { CATEGORY_TRAITS, GIFT_TILE } from "@/constants/categories";

export function getCouponState(coupon: CouponRead) {
  if (coupon.claim?.used_at) return "used";
  if (coupon.is_expired) return "expired";
  if (coupon.claim) return "claimed";
  if (coupon.is_ended) return "ended";
  return coupon.is_fully_claimed ? "fullyClaimed" : "available";
}

export function isCouponActive(coupon: CouponRead): boolean {
  return ["available", "claimed"].includes(getCouponState(coupon));
}

export function getCouponTile({ genre }: CouponRead) {
  return genre === "all" ? GIFT_TILE : CATEGORY_TRAITS[genre];
}
