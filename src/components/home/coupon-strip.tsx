import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCouponsQuery } from "@/api/coupons";
import type { CouponRead } from "@/api/generated";
import { PressableCard } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/headings";
import { IllustrationTile } from "@/components/ui/illustration";
import { ScrollRow } from "@/components/ui/scroll-row";
import { Text } from "@/components/ui/text";
import { useCouponTexts } from "@/hooks/use-coupon-texts";
import { useSearchOrigin } from "@/hooks/use-search-origin";
import { getCouponTile, isCouponActive } from "@/lib/coupons";
import { formatNumber } from "@/lib/numbers";
import { joinClasses, joinDetails } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

const MAX_TILE_COUNT = 8;

function CouponTile({ coupon }: { coupon: CouponRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isStacked } = useLayout();
  const { scopeText, expiryText } = useCouponTexts(coupon);
  const { illustration, tint } = getCouponTile(coupon);
  const { facility_id: facilityId } = coupon;
  const costText =
    coupon.points_cost > 0 && !coupon.claim && t("points.amount", { points: formatNumber(coupon.points_cost) });

  return (
    <PressableCard
      className={joinClasses("flex-row items-center gap-3 p-3", isStacked ? "w-[272px]" : "w-60")}
      onPress={() => (facilityId ? navigation.navigate("Facility", { facilityId }) : navigation.navigate("Coupons"))}
    >
      <IllustrationTile name={illustration} tint={tint} size={54} />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={1}>
          {coupon.discount_text}
        </Text>
        <Text variant="detail" numberOfLines={1}>
          {scopeText}
        </Text>
        <Text variant="caption" weight="regular" color="muted" numberOfLines={1}>
          {joinDetails(costText, expiryText)}
        </Text>
      </View>
    </PressableCard>
  );
}

export function CouponStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useSearchOrigin();
  const coupons = useCouponsQuery({ lat: origin?.lat, lng: origin?.lng }).data?.filter(isCouponActive) ?? [];

  if (coupons.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t("coupons.title")}
        action={{
          label: t("common.seeAll"),
          accessibilityLabel: `${t("coupons.title")}: ${t("common.seeAll")}`,
          onPress: () => navigation.navigate("Coupons"),
        }}
      />
      <ScrollRow>
        {coupons.slice(0, MAX_TILE_COUNT).map((coupon) => (
          <CouponTile key={coupon.id} coupon={coupon} />
        ))}
      </ScrollRow>
    </>
  );
}
