import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import type { SlotRead } from "@/api/generated";
import { zPhoneReservationCreate } from "@/api/generated/zod.gen";
import { useAvailableMenuItems } from "@/api/menu";
import { useStaffCategory, useStaffFacilityId } from "@/api/staff-facility";
import { usePhoneReservationMutation } from "@/api/staff-reservations";
import { MenuItemPicker } from "@/components/reservation/menu-item-picker";
import { SlotPicker } from "@/components/reservation/slot-picker";
import { SlotSubmitBar } from "@/components/reservation/slot-submit-bar";
import { RowGroup } from "@/components/ui/card";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { TopBar } from "@/components/ui/top-bar";
import { NoteField } from "@/components/visit/note-field";
import { PartySizeRow } from "@/components/visit/party-size-row";
import { useCloseOnSuccess } from "@/hooks/use-close-on-success";
import { useDateFormat } from "@/hooks/use-date-format";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { useSlotSelection } from "@/hooks/use-slot-selection";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { buildTrimmedSchema, noteSchema, optionalPhoneSchema } from "@/lib/field-schemas";
import type { ScreenProps } from "@/navigation/types";

const contactSchema = z.object({
  contact_name: buildTrimmedSchema(zPhoneReservationCreate.shape.contact_name),
  contact_phone: optionalPhoneSchema,
  note: noteSchema,
});

export function PhoneReservationScreen({ route }: ScreenProps<"PhoneReservation">) {
  const { t } = useTranslation();
  const facilityId = useStaffFacilityId();
  const category = useStaffCategory();
  const menuItems = useAvailableMenuItems(facilityId);
  const createMutation = usePhoneReservationMutation();
  const { formatCompactDateTime } = useDateFormat();
  const time = createMutation.data && formatCompactDateTime(createMutation.data.starts_at);
  useCloseOnSuccess(createMutation.isSuccess, t("staffReservations.added", { time }));

  const selection = useSlotSelection({ facilityId, initialPartySize: 1, initialDate: route.params.date });
  const [menuItemId, setMenuItemId] = useState<string>();
  useRetryDismissal(menuItemId);
  const { control, handleSubmit } = useValidatedForm(contactSchema, { contact_name: "", contact_phone: "", note: "" });
  const { isDirty } = useFormState({ control });

  function submitForm(slot: SlotRead) {
    const request = { slot_id: slot.id, party_size: selection.partySize, menu_item_id: menuItemId };
    void handleSubmit((contact) =>
      createMutation.mutate({ ...request, ...contact }, { onError: selection.handleSubmitError }),
    )();
  }

  return (
    <Screen
      header={<TopBar title={t("staffReservations.addTitle")} />}
      footer={
        <SlotSubmitBar
          selection={selection}
          label={t("reserve.submit")}
          isBusy={createMutation.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <TextField control={control} name="contact_name" icon="account" label={t("auth.name")} autoComplete="off" />
      <TextField
        control={control}
        name="contact_phone"
        icon="phone"
        label={t("account.phone")}
        inputMode="tel"
        autoComplete="off"
      />
      <RowGroup>
        <PartySizeRow category={category} value={selection.partySize} onChange={selection.setPartySize} />
      </RowGroup>
      <SlotPicker selection={selection} category={category} />
      <MenuItemPicker category={category} menuItems={menuItems} selectedId={menuItemId} onSelect={setMenuItemId} />
      <NoteField control={control} name="note" category={category} />
      <DiscardGuard hasUnsavedInput={isDirty && !createMutation.isSuccess} />
    </Screen>
  );
}
