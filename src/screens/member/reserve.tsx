import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useFacilityQuery } from "@/api/facilities";
import type { SlotRead } from "@/api/generated";
import { useAvailableMenuItems, useMenuQuery } from "@/api/menu";
import { useCreateReservationMutation } from "@/api/reservations";
import { invalidateResources } from "@/api/resources";
import { FacilityLine } from "@/components/facility/facility-line";
import { MenuItemPicker } from "@/components/reservation/menu-item-picker";
import { SlotPicker } from "@/components/reservation/slot-picker";
import { ReservationFormSkeleton } from "@/components/reservation/slot-skeletons";
import { SlotSubmitBar } from "@/components/reservation/slot-submit-bar";
import { Callout } from "@/components/ui/callout";
import { RowGroup } from "@/components/ui/card";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { NoteField } from "@/components/visit/note-field";
import { PartySizeRow } from "@/components/visit/party-size-row";
import { useMemberAction } from "@/hooks/use-member-action";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { useSlotSelection } from "@/hooks/use-slot-selection";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { noteSchema } from "@/lib/field-schemas";
import { playSuccessHaptic } from "@/lib/haptics";
import type { ScreenProps } from "@/navigation/types";

const reserveSchema = z.object({ note: noteSchema });

export function ReserveScreen({ navigation, route: { params } }: ScreenProps<"Reserve">) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const facilityQuery = useFacilityQuery(params.facilityId);
  const menuItems = useAvailableMenuItems(params.facilityId);
  const createMutation = useCreateReservationMutation();
  const runAsMember = useMemberAction("reserve");

  const selection = useSlotSelection({ facilityId: params.facilityId, initialPartySize: params.partySize ?? 1 });
  const [menuItemId, setMenuItemId] = useState(params.menuItemId);
  const hasLoadedMenu = useMenuQuery(params.facilityId).data !== undefined;
  const isMenuItemUnavailable = hasLoadedMenu && !menuItems.some((item) => item.id === menuItemId);
  useRetryDismissal(menuItemId);
  const { control, handleSubmit } = useValidatedForm(reserveSchema, { note: "" });
  const { isDirty } = useFormState({ control });

  function reserveSlot(slot: SlotRead, note: string) {
    createMutation.mutate(
      {
        slot_id: slot.id,
        party_size: selection.partySize,
        menu_item_id: isMenuItemUnavailable ? undefined : menuItemId,
        note,
      },
      {
        onSuccess(reservation) {
          playSuccessHaptic();
          navigation.replace("ReservationConfirmation", { reservationId: reservation.id });
        },
        onError: selection.handleSubmitError,
      },
    );
  }

  function submitForm(slot: SlotRead) {
    void handleSubmit(({ note }) => runAsMember(() => reserveSlot(slot, note)))();
  }

  return (
    <QueryScreen title={t("reserve.title")} query={facilityQuery} skeleton={<ReservationFormSkeleton />}>
      {(facility) => (
        <Screen
          header={<TopBar title={t("reserve.title")} />}
          footer={
            <SlotSubmitBar
              selection={selection}
              label={t("reserve.submit")}
              isBusy={createMutation.isPending}
              onSubmit={submitForm}
            />
          }
          onRefresh={() => invalidateResources(queryClient, ["availability", "facility", "menu", "slots"])}
        >
          {!facility.reserve_enabled && <Callout tone="warning" icon="alert" message={t("errors.feature_off")} />}
          <RowGroup>
            <FacilityLine facility={facility}>
              <Text variant="detail" color="muted">
                {t(facility.auto_confirm ? "reserve.instant" : "reserve.byRequest")}
              </Text>
            </FacilityLine>
            <PartySizeRow category={facility.category} value={selection.partySize} onChange={selection.setPartySize} />
          </RowGroup>
          <SlotPicker selection={selection} category={facility.category} facilityPhone={facility.phone} />

          <MenuItemPicker
            category={facility.category}
            menuItems={menuItems}
            selectedId={menuItemId}
            onSelect={setMenuItemId}
          />
          <NoteField control={control} name="note" category={facility.category} />
          <DiscardGuard hasUnsavedInput={isDirty} />
        </Screen>
      )}
    </QueryScreen>
  );
}
