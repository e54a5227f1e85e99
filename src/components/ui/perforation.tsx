import { View } from "react-native";
import { Line, Svg } from "react-native-svg";

import type { ColorName } from "@/constants/theme";
import { usePalette } from "@/providers/theme";

/** The tear line of a ticket-shaped card. It spans the card's full width, so the card has no side padding. */
export function Perforation({ color = "foreground" }: { color?: ColorName }) {
  const stroke = usePalette()[color];

  return (
    <View aria-hidden className="-mx-3 flex-row items-center gap-1">
      <View className="h-6 w-6 rounded-full bg-background" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={stroke}
            strokeOpacity={0.18}
            strokeWidth={2}
            strokeDasharray="6 5"
          />
        </Svg>
      </View>
      <View className="h-6 w-6 rounded-full bg-background" />
    </View>
  );
}
