import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { type Tone, TONES } from "@/constants/theme";
import { joinClasses } from "@/lib/strings";

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { color, backgroundClass } = TONES[tone];

  return (
    <View className={joinClasses("max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1", backgroundClass)}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="bold" color={color} className="shrink" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
