import { useTranslation } from "react-i18next";

import { countDaysBetween, countMinutesBetween, getJapanDate } from "@/lib/japan-time";
import { useServerTime } from "@/stores/clock";

export function useCountdownText(startsAt: string): string {
  const { t } = useTranslation();
  const now = useServerTime();
  const minuteCount = Math.ceil(countMinutesBetween(now, startsAt));
  const dayCount = countDaysBetween(getJapanDate(now), getJapanDate(startsAt));

  if (minuteCount <= 0) return t("reservation.started");
  if (minuteCount < 100) return t("reservation.inMinutes", { count: minuteCount });
  if (minuteCount < 24 * 60) return t("reservation.inHours", { count: Math.round(minuteCount / 60) });
  return t("reservation.inDays", { count: dayCount });
}
