import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Divider } from "@/components/ui/card";
import { OptionCell } from "@/components/ui/option-cell";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { TimePickerProps } from "@/gateways/types";

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0"));
const MINUTES = Array.from({ length: 12 }, (_, index) => `:${String(index * 5).padStart(2, "0")}`);

type OptionGridProps = { options: string[]; selectedOption: string; onSelect: (option: string) => void };

function OptionGrid({ options, selectedOption, onSelect }: OptionGridProps) {
  return (
    <View className="flex-row flex-wrap">
      {options.map((option) => (
        <View key={option} className="w-1/6 p-0.5">
          <OptionCell label={option} isSelected={option === selectedOption} onPress={() => onSelect(option)}>
            <Text weight="bold" color={option === selectedOption ? "background" : "foreground"}>
              {option}
            </Text>
          </OptionCell>
        </View>
      ))}
    </View>
  );
}

export function FakeTimePicker({ title, initialTime, onSelect, onClose }: TimePickerProps) {
  const { t } = useTranslation();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(2));

  return (
    <Sheet title={`${title} · ${hour}${minute}`} onClose={onClose}>
      <OptionGrid options={HOURS} selectedOption={hour} onSelect={setHour} />
      <Divider />
      <OptionGrid options={MINUTES} selectedOption={minute} onSelect={setMinute} />
      <Button label={t("common.done")} onPress={() => onSelect(hour + minute)} />
    </Sheet>
  );
}
