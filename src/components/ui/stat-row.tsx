import { View } from "react-native";

import { AnimatedValue } from "@/components/ui/animated-value";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/theme";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

export type Stat = { value: string; label: string };

export function StatRow({ stats, color }: { stats: Stat[]; color?: ColorName }) {
  const { isStacked } = useLayout();
  return (
    <View className={isStacked ? "gap-1 px-5" : "flex-row justify-around gap-2 px-2"}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          className={joinClasses("shrink items-center", isStacked && "flex-row flex-wrap gap-x-2")}
        >
          <AnimatedValue variant="headline" color={color} value={value} />
          <Text variant="detail" color={color ?? "muted"} className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
