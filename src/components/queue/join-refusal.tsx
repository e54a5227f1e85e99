import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorCode } from "@/api/errors";
import type { FacilityDetail } from "@/api/generated";
import { useUpcomingVisitsQuery } from "@/api/history";
import { JOIN_REFUSAL_CODES } from "@/api/queue";
import { Callout } from "@/components/ui/callout";
import { LinkButton } from "@/components/ui/link-button";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useOpenVisit } from "@/hooks/use-open-visit";

type RefusalCode = (typeof JOIN_REFUSAL_CODES)[number];

/** What the facility's last known state says that the server would answer. */
function predictRefusal(facility: FacilityDetail, hasTicket: boolean): RefusalCode | undefined {
  if (hasTicket) return "duplicate_ticket";
  if (!facility.queue_enabled || facility.queue_paused) return "feature_off";
  return facility.is_open === false ? "facility_closed" : undefined;
}

/** Explains why joining was refused, or would be, and offers the next step. */
export function JoinRefusal({ facility, error }: { facility: FacilityDetail; error: unknown }) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();
  const openTab = useOpenTab();
  const openVisit = useOpenVisit();
  const ticket = useUpcomingVisitsQuery().data?.find(
    (visit) => visit.kind === "ticket" && visit.facility_id === facility.id,
  );
  const code =
    JOIN_REFUSAL_CODES.find((candidate) => candidate === getErrorCode(error)) ??
    predictRefusal(facility, Boolean(ticket));

  if (!code) return null;
  return (
    <View role="alert">
      <Callout
        tone={error ? "danger" : "warning"}
        icon="alert"
        title={t(`errors.${code}`)}
        message={
          code === "facility_closed" && facility.next_opens_at
            ? t("facility.opens", { time: formatCompactDateTime(facility.next_opens_at) })
            : t(`queue.refusals.${code}`)
        }
      >
        {code === "duplicate_ticket" && ticket && (
          <LinkButton label={t("queue.viewTicket")} onPress={() => openVisit("ticket", ticket.id)} />
        )}
        {code === "ticket_limit_reached" && (
          <LinkButton label={t("queue.viewTickets")} onPress={() => openTab("Home")} />
        )}
      </Callout>
    </View>
  );
}
