import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffTicketRead, TicketStatus } from "@/api/generated";
import { useTicketActionMutation } from "@/api/staff-queue";
import { TicketActionSheet } from "@/components/staff/ticket-action-sheet";
import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Button, ButtonRow } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { StatusBadge } from "@/components/visit/status-badge";
import { usePartyTitle } from "@/hooks/use-party-title";
import { countMinutesBetween, formatTime } from "@/lib/japan-time";
import { joinClasses } from "@/lib/strings";
import { getDisplayedStatus } from "@/lib/tickets";
import { useServerTime } from "@/stores/clock";
import { useGuardedActions } from "@/stores/double-tap-guard";

function CalledTicketButtons({ ticket, arrivalDeadline }: { ticket: StaffTicketRead; arrivalDeadline: string }) {
  const { t } = useTranslation();
  const actionMutation = useTicketActionMutation(ticket.id);
  const buildGuardedProps = useGuardedActions(actionMutation);
  // The clock ticks in steps, so right after a call it can still be behind called_at.
  const now = Math.max(useServerTime(), Date.parse(ticket.called_at ?? arrivalDeadline));
  const remainingMinutes = Math.ceil(countMinutesBetween(now, arrivalDeadline));

  return (
    <ButtonRow>
      <Button
        size="small"
        variant="secondary"
        className="grow"
        label={remainingMinutes > 0 ? t("staffQueue.noShowIn", { minutes: remainingMinutes }) : t("staff.noShow")}
        isDisabled={remainingMinutes > 0}
        {...buildGuardedProps("no-show")}
      />
      <Button
        size="small"
        className="grow-[3]"
        icon="check"
        label={t("staffQueue.seat")}
        {...buildGuardedProps("seated")}
      />
    </ButtonRow>
  );
}

function ElapsedTime({ ticket }: { ticket: StaffTicketRead }) {
  const { t } = useTranslation();
  const minutes = Math.max(0, Math.floor(countMinutesBetween(ticket.called_at ?? ticket.created_at, useServerTime())));
  return (
    <Text variant="detail" color="muted">
      {t(ticket.called_at ? "staffQueue.calledAgo" : "staffQueue.waitingFor", { minutes })}
    </Text>
  );
}

export function StaffTicketCard({ ticket }: { ticket: StaffTicketRead }) {
  const { t } = useTranslation();
  const formatPartyTitle = usePartyTitle();
  // The sheet closes when the ticket leaves the status in which it was opened.
  const [sheetStatus, setSheetStatus] = useState<TicketStatus>();
  const isCalled = ticket.status === "called";
  const hasActions = ticket.status !== "seated" && ticket.status !== "cancelled";

  return (
    <Card className="-mb-1 gap-3 p-3" testID="staff-ticket">
      <Touchable
        className="flex-row items-center gap-3"
        disabled={!hasActions}
        onPress={() => setSheetStatus(ticket.status)}
      >
        <View
          className={joinClasses(
            "min-h-[52px] min-w-[52px] items-center justify-center rounded-cell px-1",
            isCalled ? "bg-warning-soft" : "bg-secondary",
          )}
        >
          <Text variant="headline" color={isCalled ? "warning" : "foreground"}>
            {ticket.number}
          </Text>
        </View>
        <AdaptiveRow
          className="flex-1 items-center"
          trailing={ticket.finished_at && <StatusBadge status={getDisplayedStatus(ticket)} />}
        >
          <Text variant="cardTitle">{formatPartyTitle(ticket)}</Text>
          {ticket.finished_at ? (
            <Text variant="detail" color="muted">
              {formatTime(ticket.finished_at)}
            </Text>
          ) : (
            <ElapsedTime ticket={ticket} />
          )}
          {hasActions && ticket.note !== "" && (
            <Text variant="detail" numberOfLines={2}>
              {t("staff.quotedNote", { note: ticket.note })}
            </Text>
          )}
        </AdaptiveRow>
        {hasActions && <Icon name="more" color="muted" />}
      </Touchable>
      {isCalled && ticket.arrival_deadline && (
        <CalledTicketButtons ticket={ticket} arrivalDeadline={ticket.arrival_deadline} />
      )}
      {sheetStatus === ticket.status && <TicketActionSheet ticket={ticket} onClose={() => setSheetStatus(undefined)} />}
    </Card>
  );
}
