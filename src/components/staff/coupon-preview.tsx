import { useTranslation } from "react-i18next";

import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";

type CouponPreviewProps = { discountText: string; title: string; validUntil: string };

/** An empty text is replaced by its field's label. */
export function CouponPreview({ discountText, title, validUntil }: CouponPreviewProps) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();

  return (
    <HeroCard illustration="gift">
      <Text variant="caption" color="on-primary">
        {t("coupons.until", { date: formatDate(validUntil, "short") })}
      </Text>
      <Text variant="headline" color="on-primary" numberOfLines={1}>
        {discountText || t("staffCoupons.discountText")}
      </Text>
      <Text variant="detail" color="on-primary" numberOfLines={1}>
        {title || t("staffCoupons.couponTitle")}
      </Text>
    </HeroCard>
  );
}
