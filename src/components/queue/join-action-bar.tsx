import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getErrorCode } from "@/api/errors";
import type { FacilityDetail } from "@/api/generated";
import { useUpcomingVisitsQuery } from "@/api/history";
import { JOIN_REFUSAL_CODES } from "@/api/queue";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenTab } from "@/hooks/use-open-tab";
import { predictJoinRefusal } from "@/lib/tickets";

type JoinActionBarProps = { facility: FacilityDetail; error: unknown; isBusy: boolean; onSubmit: () => void };

/** The Join button, below the reason why joining was refused, or would be, and the next step. */
export function JoinActionBar({ facility, error, isBusy, onSubmit }: JoinActionBarProps) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const ticket = useUpcomingVisitsQuery().data?.find(
    (visit) => visit.kind === "ticket" && visit.facility_id === facility.id,
  );
  const code =
    JOIN_REFUSAL_CODES.find((candidate) => candidate === getErrorCode(error)) ??
    (ticket ? "duplicate_ticket" : predictJoinRefusal(facility));

  return (
    <ActionBar requiresConnection>
      {code && (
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
              <Button
                size="small"
                className="mt-1"
                label={t("queue.viewTicket")}
                onPress={() => navigation.dispatch(StackActions.replace("Ticket", { ticketId: ticket.id }))}
              />
            )}
            {code === "ticket_limit_reached" && (
              <Button size="small" className="mt-1" label={t("queue.viewTickets")} onPress={() => openTab("Home")} />
            )}
          </Callout>
        </View>
      )}
      {/* The prediction can be out of date, so the button stays enabled. */}
      <Button
        variant={code ? "secondary" : "primary"}
        icon="queue"
        label={t("queue.submit")}
        requiresConnection
        isBusy={isBusy}
        onPress={onSubmit}
      />
    </ActionBar>
  );
}
