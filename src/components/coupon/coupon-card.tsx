import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Line, Svg } from "react-native-svg";

import type { CouponRead } from "@/api/generated";
import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Badge } from "@/components/ui/badge";
import { IllustrationTile } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useCouponTexts } from "@/hooks/use-coupon-texts";
import { getCouponState, getCouponTile } from "@/lib/coupons";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";
import { usePalette } from "@/providers/theme";

/** children are the action of an active coupon. Any other coupon is greyed out and shows its state instead. */
export function CouponCard({ coupon, detail, children }: PropsWithChildren<{ coupon: CouponRead; detail?: string }>) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isCompact, isStacked } = useLayout();
  const tileSize = isCompact ? 44 : 62;
  const { expiryText, isEndingSoon } = useCouponTexts(coupon);
  const { illustration, tint } = getCouponTile(coupon);
  const state = getCouponState(coupon);
  const isActive = state === "available" || state === "claimed";
  const textColor = isActive ? "foreground" : "muted";
  const isUrgent = isActive && isEndingSoon;

  return (
    <View
      testID="coupon-card"
      className={joinClasses(
        "flex-row items-center gap-2.5 rounded-card p-3",
        isActive ? "bg-card" : "bg-secondary/60",
      )}
    >
      {!isStacked && (
        <>
          <View className={isActive ? "opacity-100" : "opacity-40"}>
            <IllustrationTile name={illustration} tint={isActive ? tint : palette.muted} size={tileSize} />
          </View>
          <Svg width={2} height={tileSize}>
            <Line x1={1} y1={0} x2={1} y2={tileSize} stroke={palette.border} strokeWidth={2} strokeDasharray="6 5" />
          </Svg>
        </>
      )}
      <AdaptiveRow
        className="flex-1 items-center"
        trailing={isActive ? children : <Badge label={t(`coupons.states.${state}`)} />}
      >
        <View accessible>
          <Text variant="section" color={textColor}>
            {coupon.discount_text}
          </Text>
          <Text variant="detail" weight="medium" color={textColor}>
            {coupon.title}
          </Text>
          {detail ? (
            <Text variant="caption" weight="regular" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
          <Text variant="caption" weight={isUrgent ? "bold" : "regular"} color={isUrgent ? "warning" : "muted"}>
            {expiryText}
          </Text>
        </View>
      </AdaptiveRow>
    </View>
  );
}
