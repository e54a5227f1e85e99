import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StepperRow } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";

const MAX_TYPED_CAPACITY = 999;

type CapacityRowProps = { value: number; min?: number; onChange: (capacity: number) => void };

export function CapacityRow({ value, min = 1, onChange }: CapacityRowProps) {
  const { t } = useTranslation();
  return (
    <View>
      <StepperRow
        isTypable
        icon="party"
        label={t("slots.capacity")}
        min={min}
        max={MAX_TYPED_CAPACITY}
        value={value}
        onChange={onChange}
      />
      {value < min && (
        <Text role="alert" variant="detail" color="danger" className="pb-3">
          {min > 1 ? t("errors.capacity_below_booked") : t("validation.minValue", { limit: min })}
        </Text>
      )}
    </View>
  );
}
