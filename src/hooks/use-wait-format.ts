import { useTranslation } from "react-i18next";

import type { Stat } from "@/components/ui/stat-row";
import { formatTime, MINUTE_MS } from "@/lib/japan-time";
import { convertToServerTime, useServerTime } from "@/stores/clock";
import { useIsDisconnected } from "@/stores/connection";

/** fetchedAt is the phone's time when waitMinutes arrived. Without a connection, the wait counts from then. */
export function useWaitFormat(waitMinutes: number, fetchedAt?: number) {
  const { t } = useTranslation();
  const now = useServerTime();
  const startTime = useIsDisconnected() && fetchedAt ? convertToServerTime(fetchedAt) : now;
  const turnTime = formatTime(startTime + waitMinutes * MINUTE_MS);
  const waitStat: Stat = { value: t("common.minutes", { minutes: waitMinutes }), label: t("ticket.estimatedWait") };
  const turnStat: Stat = { value: turnTime, label: t("ticket.yourTurn") };
  return { turnTime, waitStat, turnStat };
}
