import { useTranslation } from "react-i18next";

import type { Stat } from "@/components/ui/stat-row";
import { formatTime, MINUTE_MS } from "@/lib/japan-time";
import { useServerTime } from "@/stores/clock";

export function useWaitFormat(waitMinutes: number) {
  const { t } = useTranslation();
  const turnTime = formatTime(useServerTime() + waitMinutes * MINUTE_MS);
  const waitStat: Stat = { value: t("common.minutes", { minutes: waitMinutes }), label: t("ticket.estimatedWait") };
  const turnStat: Stat = { value: turnTime, label: t("ticket.yourTurn") };
  return { turnTime, waitStat, turnStat };
}
