import { View } from "react-native";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";

type OptionSheetProps<Value> = {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value>({ title, options, selectedValue, onSelect, onClose }: OptionSheetProps<Value>) {
  function selectOption(value: Value) {
    playSelectionHaptic();
    onSelect(value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" className="gap-1">
        {options.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectOption(value)}
              className={joinClasses(
                "min-h-[52px] flex-row items-center gap-3 rounded-control px-4 py-2",
                isSelected ? "bg-primary-soft" : "bg-card",
              )}
            >
              <AdaptiveRow
                className="flex-1 items-center"
                trailing={detail ? <Text color="muted">{detail}</Text> : null}
              >
                <Text weight={isSelected ? "bold" : "medium"}>{label}</Text>
              </AdaptiveRow>
              <View className="w-5">{isSelected && <Icon name="check" color="link" />}</View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
