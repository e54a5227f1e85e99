import type { UseMutationResult } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import type { Category, SlotRead, SlotSelection } from "@/api/generated";
import { SlotPicker } from "@/components/reservation/slot-picker";
import { SlotSubmitBar } from "@/components/reservation/slot-submit-bar";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { PartySizeRow } from "@/components/visit/party-size-row";
import { useCloseOnSuccess } from "@/hooks/use-close-on-success";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyFormat } from "@/hooks/use-party-format";
import { type HeldSlot, useSlotSelection } from "@/hooks/use-slot-selection";
import { joinDetails } from "@/lib/strings";

type RescheduleFormProps<Result> = PropsWithChildren<{
  reservation: HeldSlot & { facility_id: string; contact_name?: string | null };
  category: Category;
  mutation: UseMutationResult<Result, Error, SlotSelection>;
}>;

export function RescheduleForm<Result>({ reservation, category, mutation, children }: RescheduleFormProps<Result>) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const formatParty = usePartyFormat(category);
  const selection = useSlotSelection({
    facilityId: reservation.facility_id,
    initialPartySize: reservation.party_size,
    reservation,
  });
  useCloseOnSuccess(mutation.isSuccess, t("reschedule.done"));

  function submitChange(slot: SlotRead) {
    mutation.mutate({ slot_id: slot.id, party_size: selection.partySize }, { onError: selection.handleSubmitError });
  }

  return (
    <Screen
      header={<TopBar title={t("reschedule.title")} />}
      footer={
        <SlotSubmitBar
          selection={selection}
          label={t("reschedule.submit")}
          isBusy={mutation.isPending}
          onSubmit={submitChange}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon="calendar"
          title={joinDetails(formatDateTime(reservation.starts_at, "medium"), formatParty(reservation.party_size))}
          subtitle={joinDetails(t("reschedule.current"), reservation.contact_name)}
        />
        <PartySizeRow category={category} value={selection.partySize} onChange={selection.setPartySize} />
      </RowGroup>
      {children}
      <SlotPicker selection={selection} category={category} />
    </Screen>
  );
}
