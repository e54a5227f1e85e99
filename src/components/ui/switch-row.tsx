import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDisabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, which makes a larger target than the native control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  const track = (
    <View
      className={joinClasses(
        "h-8 w-[52px] rounded-full p-1",
        value ? "bg-primary" : "bg-secondary",
        rowProps.isDisabled && "opacity-50",
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className={joinClasses("h-6 w-6 rounded-full", value ? "bg-on-primary" : "bg-muted")} />
      </Animated.View>
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={rowProps.isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <ListRow {...rowProps} trailing={track} />
    </Touchable>
  );
}
