import { useTranslation } from "react-i18next";

import { useCancelTicketMutation, useTicketQuery } from "@/api/queue";
import { EmailVerificationOffer } from "@/components/account/email-verification-offer";
import { ContactButtons } from "@/components/facility/contact-buttons";
import { PushWarning } from "@/components/queue/push-warning";
import { TicketCard } from "@/components/queue/ticket-card";
import { TicketProgress } from "@/components/queue/ticket-progress";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroDetailSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { CancelVisitButton } from "@/components/visit/cancel-visit-button";
import { hasPastVisitActions, PastVisitActionBar } from "@/components/visit/past-visit-actions";
import { PointsNotice } from "@/components/visit/points-notice";
import { usePushPrompt } from "@/hooks/use-push-registration";
import type { ScreenProps } from "@/navigation/types";

export function TicketScreen({ route: { params } }: ScreenProps<"Ticket">) {
  const { t } = useTranslation();
  const ticketQuery = useTicketQuery(params.ticketId);
  const cancelMutation = useCancelTicketMutation(params.ticketId);
  usePushPrompt(ticketQuery.data?.is_upcoming);

  return (
    <Screen
      header={<TopBar title={t("ticket.title")} />}
      footer={
        ticketQuery.data && hasPastVisitActions(ticketQuery.data) && <PastVisitActionBar visit={ticketQuery.data} />
      }
      onRefresh={ticketQuery.refetch}
    >
      <QueryView query={ticketQuery} skeleton={<HeroDetailSkeleton heroClass="h-80" rowCount={3} />}>
        {(ticket) => (
          <>
            {ticket.is_upcoming && <PushWarning />}
            <TicketCard ticket={ticket} fetchedAt={ticketQuery.dataUpdatedAt} hasRefreshFailed={ticketQuery.isError} />
            {ticket.is_upcoming ? <TicketProgress ticket={ticket} /> : <PointsNotice visit={ticket} />}
            {ticket.is_upcoming && <EmailVerificationOffer />}
            <ContactButtons facility={ticket.facility} />
            {ticket.can_cancel && <CancelVisitButton visit={ticket} mutation={cancelMutation} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
