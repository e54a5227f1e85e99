import type { TFunction } from "i18next";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useProfileQuery } from "@/api/account";
import { useUpcomingVisitsQuery, type Visit } from "@/api/history";
import type { ScheduledNotification } from "@/gateways/types";
import { useGateways } from "@/providers/gateways";
import { getServerTime } from "@/stores/clock";
import { useLiveUpdatesStore } from "@/stores/live-updates";

function buildEstimates(t: TFunction, visit: Visit): ScheduledNotification[] {
  if (visit.kind !== "ticket" || !visit.estimated_approaching_at) return [];
  const delaySeconds = Math.round((Date.parse(visit.estimated_approaching_at) - getServerTime()) / 1000);
  if (delaySeconds <= 0) return [];
  const body = t("notifications.estimateBody", { number: visit.number, facility: visit.facility.name });
  return [
    {
      title: t("notifications.estimateTitle"),
      body,
      delaySeconds,
      target: { visit_kind: "ticket", visit_id: visit.id },
    },
  ];
}

/** A locked phone has no socket, so each waiting ticket keeps a local notification at its estimated time. */
export function useTurnEstimates() {
  const { t } = useTranslation();
  const { localNotifications } = useGateways();
  const visits = useUpcomingVisitsQuery().data;
  const isEnabled = useProfileQuery().data?.notify_queue;
  const hasPermission = useLiveUpdatesStore((state) => state.pushChannelId !== null);

  useEffect(() => {
    if (!visits || isEnabled === undefined || !hasPermission) return;
    void localNotifications.replaceScheduled(isEnabled ? visits.flatMap((visit) => buildEstimates(t, visit)) : []);
  }, [hasPermission, isEnabled, localNotifications, t, visits]);
}
