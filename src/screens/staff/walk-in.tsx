import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { zWalkInCreate } from "@/api/generated/zod.gen";
import { useStaffCategory } from "@/api/staff-facility";
import { useWalkInMutation } from "@/api/staff-queue";
import { Callout } from "@/components/ui/callout";
import { RowGroup } from "@/components/ui/card";
import { EditorScreen } from "@/components/ui/editor-screen";
import { TextField } from "@/components/ui/text-field";
import { NoteField } from "@/components/visit/note-field";
import { PartySizeRow } from "@/components/visit/party-size-row";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { buildTrimmedSchema, noteSchema } from "@/lib/field-schemas";

const walkInSchema = z.object({
  contact_name: buildTrimmedSchema(zWalkInCreate.shape.contact_name.unwrap().unwrap()),
  note: noteSchema,
});

export function WalkInScreen() {
  const { t } = useTranslation();
  const category = useStaffCategory();
  const walkInMutation = useWalkInMutation();
  const [partySize, setPartySize] = useState(1);
  useRetryDismissal(partySize);
  const { control, handleSubmit } = useValidatedForm(walkInSchema, { contact_name: "", note: "" });
  const { isDirty } = useFormState({ control });

  return (
    <EditorScreen
      title={t("staffQueue.addWalkIn")}
      submitLabel={t("staffQueue.issueTicket")}
      successMessage={walkInMutation.data && t("staffQueue.issued", { number: walkInMutation.data.number })}
      isDirty={isDirty}
      submission={walkInMutation}
      onSubmit={handleSubmit((values) => walkInMutation.mutate({ ...values, party_size: partySize }))}
    >
      <Callout tone="primary" illustration="ticket" message={t("staffQueue.walkInHint")} />
      <RowGroup>
        <PartySizeRow category={category} value={partySize} onChange={setPartySize} />
      </RowGroup>
      <TextField
        control={control}
        name="contact_name"
        icon="account"
        label={t("staffQueue.walkInName")}
        autoComplete="off"
      />
      <NoteField control={control} name="note" category={category} />
    </EditorScreen>
  );
}
