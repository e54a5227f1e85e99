import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useFacilityQuery } from "@/api/facilities";
import type { FacilityDetail, TicketRead } from "@/api/generated";
import { useJoinQueueMutation } from "@/api/queue";
import { FacilityLine } from "@/components/facility/facility-line";
import { JoinActionBar } from "@/components/queue/join-action-bar";
import { RowGroup } from "@/components/ui/card";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { HeroCard } from "@/components/ui/hero-card";
import { HeroFigure } from "@/components/ui/hero-figure";
import { QueryScreen } from "@/components/ui/query-screen";
import { StaleDataBanner } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroDetailSkeleton } from "@/components/ui/skeleton-layouts";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { NoteField } from "@/components/visit/note-field";
import { PartySizeRow } from "@/components/visit/party-size-row";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { useMemberAction } from "@/hooks/use-member-action";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { useWaitFormat } from "@/hooks/use-wait-format";
import { noteSchema } from "@/lib/field-schemas";
import { playSuccessHaptic } from "@/lib/haptics";
import { joinDetails } from "@/lib/strings";
import type { ScreenProps } from "@/navigation/types";
import { POLLING_INTERVAL_MS } from "@/stores/live-updates";

const joinSchema = z.object({ note: noteSchema });

function CurrentWait({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const { turnTime } = useWaitFormat(facility.estimated_wait_minutes);
  const caption =
    facility.waiting_count === 0
      ? t("queue.noWait")
      : joinDetails(
          t("queue.waitingCount", { total: facility.waiting_count }),
          t("queue.estimatedTurnTime", { time: turnTime }),
        );

  return (
    <HeroCard illustration={CATEGORY_TRAITS[facility.category].illustration}>
      <HeroFigure
        label={t("queue.currentWait")}
        value={t("common.minutes", { minutes: facility.estimated_wait_minutes })}
        caption={caption}
      />
    </HeroCard>
  );
}

export function JoinQueueScreen({ navigation, route: { params } }: ScreenProps<"JoinQueue">) {
  const { t } = useTranslation();
  const facilityQuery = useFacilityQuery(params.facilityId, { refetchInterval: POLLING_INTERVAL_MS });
  const joinMutation = useJoinQueueMutation();
  const runAsMember = useMemberAction("queue");
  const [partySize, setPartySize] = useState(1);
  const { control, handleSubmit } = useValidatedForm(joinSchema, { note: "" });
  const { isDirty } = useFormState({ control });
  useRetryDismissal(partySize);

  // A refusal no longer applies after the member has been to another screen.
  const { reset: clearRefusal, isError } = joinMutation;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isError && !isFocused) clearRefusal();
  }, [clearRefusal, isError, isFocused]);

  function showTicket(ticket: TicketRead) {
    playSuccessHaptic();
    navigation.replace("Ticket", { ticketId: ticket.id });
  }

  function submitForm() {
    const request = { facility_id: params.facilityId, party_size: partySize };
    void handleSubmit(({ note }) =>
      runAsMember(() => joinMutation.mutate({ ...request, note }, { onSuccess: showTicket })),
    )();
  }

  return (
    <QueryScreen title={t("queue.title")} query={facilityQuery} skeleton={<HeroDetailSkeleton rowCount={2} />}>
      {(facility) => (
        <Screen
          header={<TopBar title={t("queue.title")} />}
          footer={
            <JoinActionBar
              facility={facility}
              error={joinMutation.error}
              isBusy={joinMutation.isPending}
              onSubmit={submitForm}
            />
          }
          onRefresh={facilityQuery.refetch}
        >
          <StaleDataBanner query={facilityQuery} />
          {facility.is_open !== false && <CurrentWait facility={facility} />}
          <RowGroup>
            <FacilityLine facility={facility}>
              <Text variant="detail" color="muted">
                {t(facility.is_open === false ? "facility.closed" : "queue.notificationHint")}
              </Text>
            </FacilityLine>
            <PartySizeRow category={facility.category} value={partySize} onChange={setPartySize} />
          </RowGroup>
          <NoteField control={control} name="note" category={facility.category} />
          <DiscardGuard hasUnsavedInput={isDirty} />
        </Screen>
      )}
    </QueryScreen>
  );
}
