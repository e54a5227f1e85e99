import { useTranslation } from "react-i18next";

import type { CouponRead } from "@/api/generated";
import { useDateFormat } from "@/hooks/use-date-format";
import { countDaysBetween } from "@/lib/japan-time";
import { useToday } from "@/stores/clock";

export function useCouponTexts({ facility, genre, valid_until, is_expired }: CouponRead) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useDateFormat();
  const remainingDayCount = countDaysBetween(useToday(), valid_until);
  const isEndingSoon = !is_expired && remainingDayCount <= 1;

  function formatExpiry(): string {
    if (is_expired) return t("coupons.expiredOn", { date: formatDate(valid_until, "short") });
    if (isEndingSoon) return t(remainingDayCount === 1 ? "coupons.endsTomorrow" : "coupons.endsToday");
    return t("coupons.until", { date: formatRelativeDate(valid_until, "short") });
  }

  return {
    scopeText: facility?.name ?? (genre === "all" ? t("coupons.anyGenre") : t(`categories.${genre}`)),
    expiryText: formatExpiry(),
    isEndingSoon,
  };
}
