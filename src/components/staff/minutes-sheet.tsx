import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CellGrid } from "@/components/ui/cell-grid";
import { OptionCell } from "@/components/ui/option-cell";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

type MinutesSheetProps = {
  title: string;
  options: number[];
  selectedMinutes: number;
  onSelect: (minutes: number) => void;
  onClose: () => void;
};

export function MinutesSheet({ title, options, selectedMinutes, onSelect, onClose }: MinutesSheetProps) {
  const { t } = useTranslation();

  function selectMinutes(minutes: number) {
    onSelect(minutes);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        <CellGrid>
          {options.map((minutes) => {
            const label = t("common.minutes", { minutes });
            const isSelected = minutes === selectedMinutes;
            return (
              <OptionCell key={minutes} label={label} isSelected={isSelected} onPress={() => selectMinutes(minutes)}>
                <Text variant="cardTitle" color={isSelected ? "background" : "foreground"} className="py-1.5">
                  {label}
                </Text>
              </OptionCell>
            );
          })}
        </CellGrid>
      </View>
    </Sheet>
  );
}
