import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { IllustrationName } from "@/constants/illustrations";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox";
  icon?: IconName;
  illustration?: IllustrationName;
};

export function Chip({ label, isSelected, onPress, role = "radio", icon, illustration }: ChipProps) {
  const color = isSelected ? "background" : "foreground";

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={joinClasses(
        "min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5",
        isSelected ? "border-foreground bg-foreground" : "border-border bg-card",
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      {illustration && <Illustration name={illustration} size={20} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
