import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value>({ options, selectedValue, onSelect }: SegmentedControlProps<Value>) {
  const { isStacked } = useLayout();

  return (
    <View role="radiogroup" className="flex-row rounded-control bg-secondary p-1">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => {
              playSelectionHaptic();
              onSelect(value);
            }}
            className={joinClasses(
              "min-h-10 items-center justify-center rounded-xl",
              isStacked ? "shrink grow px-1" : "flex-1",
              isSelected ? "bg-selected-segment" : "bg-secondary",
            )}
          >
            <Text
              variant="label"
              weight={isSelected ? "bold" : "medium"}
              color={isSelected ? "foreground" : "muted"}
              className="text-center"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
