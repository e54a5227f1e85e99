import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { ja } from "date-fns/locale/ja";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useLanguage } from "@/hooks/use-language";
import type { en } from "@/i18n/en";
import { countDaysBetween, formatTime, getJapanDate, type Timestamp } from "@/lib/japan-time";
import { useToday } from "@/stores/clock";

type DatePattern = keyof typeof en.date.patterns;

const DATE_LOCALES = { en: enUS, ja };
// Further from today than this, a date without its year is ambiguous.
const MAX_DAYS_WITHOUT_YEAR = 180;

export function useDateFormat() {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[useLanguage()];
  const today = useToday();

  function formatDate(date: string, pattern: DatePattern): string {
    return format(parseISO(date), t(`date.patterns.${pattern}`), { locale });
  }

  function formatRelativeDate(date: string, pattern: DatePattern = "medium"): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t("date.today");
    if (dayOffset === 1) return t("date.tomorrow");
    if (dayOffset === -1) return t("date.yesterday");
    return formatDate(date, Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? "withYear" : pattern);
  }

  function formatDateTime(timestamp: Timestamp, pattern: DatePattern = "short"): string {
    const date = formatRelativeDate(getJapanDate(timestamp), pattern);
    return t("date.withTime", { date, time: formatTime(timestamp) });
  }

  /** For use inside a sentence. Omits the date when it is today. */
  function formatCompactDateTime(timestamp: Timestamp): string {
    const time = formatTime(timestamp);
    const dayOffset = countDaysBetween(today, getJapanDate(timestamp));
    if (dayOffset === 0) return time;
    if (dayOffset === 1) return t("date.tomorrowAt", { time });
    if (dayOffset === -1) return t("date.yesterdayAt", { time });
    return formatDateTime(timestamp);
  }

  return { formatDate, formatRelativeDate, formatDateTime, formatCompactDateTime };
}
