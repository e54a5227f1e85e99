import { View } from "react-native";

import { AnimatedValue } from "@/components/ui/animated-value";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";

export type Stat = { value: string; label: string };

export function StatRow({ stats, color }: { stats: Stat[]; color?: ColorName }) {
  return (
    <View className="flex-row justify-around gap-2 px-2">
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} className="shrink items-center">
          <AnimatedValue variant="headline" color={color} value={value} />
          <Text variant="detail" color={color ?? "muted"} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
