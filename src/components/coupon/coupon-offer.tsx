import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useProfileQuery } from "@/api/account";
import type { CouponRead } from "@/api/generated";
import { CouponCard } from "@/components/coupon/coupon-card";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { HeroCard } from "@/components/ui/hero-card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { CouponClaiming } from "@/hooks/use-coupon-claiming";
import { useCouponTexts } from "@/hooks/use-coupon-texts";
import { getCouponTile, isCouponActive } from "@/lib/coupons";
import { formatNumber } from "@/lib/numbers";
import { joinDetails } from "@/lib/strings";

type CouponOfferProps = { coupon: CouponRead; claiming: CouponClaiming };

function CouponButton({ coupon, claiming, variant }: CouponOfferProps & Pick<ButtonProps, "variant">) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (coupon.claim)
    return (
      <Button
        size="small"
        variant={variant ?? "secondary"}
        label={t("coupons.use")}
        onPress={() => navigation.navigate("CouponCode", { couponId: coupon.id })}
      />
    );
  return (
    <Button
      size="small"
      variant={variant}
      label={
        coupon.points_cost ? t("coupons.claimFor", { points: formatNumber(coupon.points_cost) }) : t("coupons.claim")
      }
      requiresConnection
      isBusy={claiming.pendingCouponId === coupon.id}
      onPress={() => claiming.startClaim(coupon)}
    />
  );
}

/** A coupon with its Claim or Use button. An operator's coupon is a hero card while it is active. */
export function CouponOffer({ isOnFacilityScreen, ...props }: CouponOfferProps & { isOnFacilityScreen?: boolean }) {
  const { coupon } = props;
  const { scopeText, expiryText } = useCouponTexts(coupon);

  if (coupon.facility || !isCouponActive(coupon)) {
    return (
      <CouponCard coupon={coupon} detail={isOnFacilityScreen ? undefined : scopeText}>
        <CouponButton {...props} variant={isOnFacilityScreen ? "secondary" : undefined} />
      </CouponCard>
    );
  }
  return (
    <HeroCard illustration={getCouponTile(coupon).illustration}>
      <Text variant="detail" weight="bold" color="on-primary">
        {joinDetails(scopeText, expiryText)}
      </Text>
      <Text variant="title" color="on-primary">
        {coupon.discount_text}
      </Text>
      <Text variant="detail" color="on-primary" className="mb-2.5">
        {coupon.title}
      </Text>
      <CouponButton {...props} variant="onHero" />
    </HeroCard>
  );
}

export function PointSpendingSheet({ claiming }: { claiming: CouponClaiming }) {
  const { t } = useTranslation();
  const profile = useProfileQuery().data;
  const coupon = claiming.couponToConfirm;

  if (!coupon) return null;
  const balance = profile?.points_balance ?? 0;
  const remainingPoints = balance - coupon.points_cost;
  const pointValues = { balance: formatNumber(balance), points: formatNumber(Math.abs(remainingPoints)) };

  if (profile && remainingPoints < 0) {
    return (
      <Sheet title={t("errors.insufficient_points")} onClose={claiming.closeConfirmation}>
        <Callout tone="primary" illustration="coin" message={t("coupons.missingPoints", pointValues)} />
        <Button variant="secondary" label={t("common.close")} onPress={claiming.closeConfirmation} />
      </Sheet>
    );
  }

  return (
    <ConfirmSheet
      title={coupon.discount_text}
      message={profile ? t("coupons.remainingPoints", pointValues) : coupon.title}
      confirmButton={{
        variant: "primary",
        label: t("coupons.claimFor", { points: formatNumber(coupon.points_cost) }),
        isBusy: claiming.pendingCouponId === coupon.id,
        onPress: () => claiming.claimCoupon(coupon),
      }}
      dismissLabel={t("coupons.notNow")}
      onClose={claiming.closeConfirmation}
    />
  );
}
