import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useClaimCouponMutation } from "@/api/coupons";
import type { CouponRead } from "@/api/generated";
import { useMemberAction } from "@/hooks/use-member-action";
import { showSuccessToast } from "@/lib/toast";

export type CouponClaiming = ReturnType<typeof useCouponClaiming>;

/** A list holds this state, not its rows, because signing in replaces the rows. */
export function useCouponClaiming() {
  const { t } = useTranslation();
  const runAsMember = useMemberAction("coupon");
  const claimMutation = useClaimCouponMutation();
  const [couponToConfirm, setCouponToConfirm] = useState<CouponRead>();

  function closeConfirmation() {
    setCouponToConfirm(undefined);
  }

  function claimCoupon(coupon: CouponRead) {
    claimMutation.mutate(coupon.id, {
      onSuccess: () => showSuccessToast(t("coupons.claimed")),
      onSettled: closeConfirmation,
    });
  }

  return {
    couponToConfirm,
    pendingCouponId: claimMutation.isPending ? claimMutation.variables : undefined,
    /** Asks first when the coupon costs points. */
    startClaim: (coupon: CouponRead) =>
      runAsMember(() => (coupon.points_cost ? setCouponToConfirm(coupon) : claimCoupon(coupon))),
    claimCoupon,
    closeConfirmation,
  };
}
