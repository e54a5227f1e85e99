import { useTranslation } from "react-i18next";

import type { Category } from "@/api/generated";
import { StepperRow } from "@/components/ui/stepper";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { MAX_PARTY_SIZE } from "@/lib/field-schemas";

type PartySizeRowProps = { category: Category; value: number; onChange: (partySize: number) => void };

export function PartySizeRow({ category, value, onChange }: PartySizeRowProps) {
  const { t } = useTranslation();
  const label = t(`party.label.${CATEGORY_TRAITS[category].partyUnit}`);
  return <StepperRow icon="party" label={label} min={1} max={MAX_PARTY_SIZE} value={value} onChange={onChange} />;
}
