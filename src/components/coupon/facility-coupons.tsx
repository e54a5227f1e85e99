import { useTranslation } from "react-i18next";

import { useCouponsQuery } from "@/api/coupons";
import { CouponOffer, PointSpendingSheet } from "@/components/coupon/coupon-offer";
import { LinkButton } from "@/components/ui/link-button";
import { useCouponClaiming } from "@/hooks/use-coupon-claiming";

export function FacilityCoupons({ query }: { query: ReturnType<typeof useCouponsQuery> }) {
  const { t } = useTranslation();
  const claiming = useCouponClaiming();

  return (
    <>
      {query.data?.map((coupon) => (
        <CouponOffer key={coupon.id} coupon={coupon} claiming={claiming} isOnFacilityScreen />
      ))}
      {query.hasNextPage && (
        <LinkButton className="self-center" label={t("coupons.more")} onPress={query.fetchNextPage} />
      )}
      <PointSpendingSheet claiming={claiming} />
    </>
  );
}
