import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useClaimedCouponQuery, useRedeemCouponMutation } from "@/api/coupons";
import type { CouponRead } from "@/api/generated";
import { ActionBar } from "@/components/ui/action-bar";
import { Callout } from "@/components/ui/callout";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { HeroGradient } from "@/components/ui/hero-card";
import { Illustration } from "@/components/ui/illustration";
import { Perforation } from "@/components/ui/perforation";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { useCouponTexts } from "@/hooks/use-coupon-texts";
import { useDateFormat } from "@/hooks/use-date-format";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { getCouponTile, isCouponActive } from "@/lib/coupons";
import type { ScreenProps } from "@/navigation/types";

function CouponCodeCard({ coupon }: { coupon: CouponRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { scopeText, expiryText } = useCouponTexts(coupon);
  const isActive = isCouponActive(coupon);
  const usedAt = coupon.claim?.used_at;

  return (
    <View className="gap-3 overflow-hidden rounded-hero py-6">
      <HeroGradient tone={isActive ? "primary" : "inactive"} />
      <View className="items-center gap-1 px-5">
        <View className={isActive ? "opacity-100" : "opacity-40"}>
          <Illustration name={getCouponTile(coupon).illustration} size={104} />
        </View>
        <Text variant="label" weight="bold" color="on-primary" className="mt-2 text-center">
          {scopeText}
        </Text>
        <Text variant="title" color="on-primary" className="text-center">
          {coupon.discount_text}
        </Text>
        <Text color="on-primary" className="text-center">
          {coupon.title}
        </Text>
      </View>
      <Perforation color="on-primary" />
      <View className="items-center gap-1 px-5">
        <Text
          variant="display"
          color="on-primary"
          style={{
            fontSize: 40,
            lineHeight: 48,
            letterSpacing: 4,
            textDecorationLine: isActive ? "none" : "line-through",
          }}
        >
          {coupon.claim?.code}
        </Text>
        {usedAt && (
          <Text variant="headline" color="on-primary">
            {t("coupons.states.used")}
          </Text>
        )}
        <Text variant="label" color="on-primary">
          {usedAt ? formatDateTime(usedAt) : expiryText}
        </Text>
      </View>
    </View>
  );
}

export function CouponCodeScreen({ route: { params } }: ScreenProps<"CouponCode">) {
  const { t } = useTranslation();
  const couponQuery = useClaimedCouponQuery(params.couponId);
  const redeemMutation = useRedeemCouponMutation();
  const isUsable = couponQuery.data && isCouponActive(couponQuery.data);

  const footer = isUsable && (
    <ActionBar requiresConnection>
      <ConfirmButton
        label={t("coupons.markUsed")}
        requiresConnection
        sheet={{
          title: t("coupons.markUsedTitle"),
          message: t("coupons.markUsedMessage"),
          confirmButton: {
            variant: "primary",
            label: t("coupons.markUsed"),
            ...buildActionButtonProps(redeemMutation, params.couponId),
          },
          dismissLabel: t("coupons.notNow"),
        }}
      />
    </ActionBar>
  );

  return (
    <Screen header={<TopBar title={t("coupons.codeTitle")} />} footer={footer} onRefresh={couponQuery.refetch}>
      <QueryView
        query={couponQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock radius="hero" className="h-96" />
          </Skeleton>
        }
      >
        {(coupon) => <CouponCodeCard coupon={coupon} />}
      </QueryView>
      {isUsable && <Callout tone="primary" icon="about" message={t("coupons.showToStaff")} />}
    </Screen>
  );
}
