import { View } from "react-native";

import { type IconName, ICONS } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/providers/theme";

type IconProps = { name: IconName; size?: number; color?: ColorName; isFilled?: boolean };

export function Icon({ name, size = 20, color = "foreground", isFilled = false }: IconProps) {
  const colorValue = usePalette()[color];
  const LucideIcon = ICONS[name];

  return (
    <View aria-hidden>
      <LucideIcon
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : "none"}
        strokeWidth={size < 16 ? 2.5 : 2}
      />
    </View>
  );
}
