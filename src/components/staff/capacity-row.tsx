import { useTranslation } from "react-i18next";

import { StepperRow } from "@/components/ui/stepper";

const MAX_TYPED_CAPACITY = 999;

type CapacityRowProps = { value: number; min?: number; onChange: (capacity: number) => void };

export function CapacityRow({ value, min = 1, onChange }: CapacityRowProps) {
  const { t } = useTranslation();
  return (
    <StepperRow
      isTypable
      icon="party"
      label={t("slots.capacity")}
      min={min}
      max={MAX_TYPED_CAPACITY}
      value={value}
      onChange={onChange}
    />
  );
}
