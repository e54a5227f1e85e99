import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Category } from "@/api/generated";
import { type FieldBinding, TextField } from "@/components/ui/text-field";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { useIsStaff } from "@/stores/session";

export function NoteField<Values extends FieldValues, Output>({
  category,
  ...binding
}: FieldBinding<Values, Output> & { category: Category }) {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const placeholder = t(isStaff ? "party.staffNoteHint" : `party.noteHint.${CATEGORY_TRAITS[category].partyUnit}`);
  return <TextField {...binding} multiline label={t("party.noteLabel")} placeholder={placeholder} />;
}
