import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { StaffTicketRead } from "@/api/generated";
import { useQueuePauseMutation, useStaffQueueQuery } from "@/api/staff-queue";
import { FeatureOffNotice } from "@/components/staff/feature-off-notice";
import { QueueHero, QueueSkeleton } from "@/components/staff/queue-hero";
import { StaffHeading } from "@/components/staff/staff-heading";
import { StaffTicketCard } from "@/components/staff/staff-ticket-card";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { buildActionButtonProps } from "@/lib/action-button-props";

/** Called tickets, then waiting ones, then finished ones with the latest number first. */
function sortTickets(tickets: StaffTicketRead[]): StaffTicketRead[] {
  return [
    ...tickets.filter((ticket) => ticket.status === "called"),
    ...tickets.filter((ticket) => ticket.status === "waiting"),
    ...tickets.filter((ticket) => ticket.finished_at).reverse(),
  ];
}

function PauseButton({ isPaused }: { isPaused: boolean }) {
  const { t } = useTranslation();
  const pauseMutation = useQueuePauseMutation();
  return (
    <Button
      size="small"
      variant={isPaused ? "primary" : "secondary"}
      icon={isPaused ? "resume" : "pause"}
      label={t(isPaused ? "staffQueue.resume" : "staffQueue.pause")}
      {...buildActionButtonProps(pauseMutation, !isPaused)}
    />
  );
}

export function StaffQueueScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueQuery = useStaffQueueQuery();
  const queue = queueQuery.data;
  useRefetchOnFocus("staff-queue");

  const title = (
    <StaffHeading title={t("tabs.queue")}>
      {queue?.queue_enabled && <PauseButton isPaused={queue.queue_paused} />}
    </StaffHeading>
  );

  const header = (
    <>
      <FeatureOffNotice featureFlag="queue_enabled" />
      {queue?.queue_enabled && (
        <>
          {queue.queue_paused && <Callout tone="warning" icon="pause" message={t("staffQueue.pausedMessage")} />}
          <QueueHero tickets={queue.items} />
          <Button
            size="small"
            variant="secondary"
            icon="add"
            label={t("staffQueue.addWalkIn")}
            requiresConnection
            onPress={() => navigation.navigate("WalkIn")}
          />
        </>
      )}
    </>
  );

  return (
    <ScreenFrame>
      <QueryList
        query={{ ...queueQuery, data: queue && sortTickets(queue.items) }}
        title={title}
        header={header}
        getGroupTitle={(ticket) => t(ticket.finished_at ? "staffQueue.finished" : `status.${ticket.status}`)}
        renderItem={(ticket) => <StaffTicketCard ticket={ticket} />}
        skeleton={<QueueSkeleton />}
        emptyState={
          queue?.queue_enabled ? (
            <Callout tone="neutral" icon="about" message={t("staffQueue.emptyMessage")} />
          ) : (
            <EmptyState
              illustration="ticket"
              title={t("staffQueue.emptyTitle")}
              message={t("staffQueue.emptyMessage")}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
