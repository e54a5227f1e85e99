import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { type ColorName, SHADOWS } from "@/constants/theme";
import { joinClasses } from "@/lib/strings";

const BACKGROUND_CLASSES = { raised: "bg-card", secondary: "bg-secondary", plain: "bg-transparent" };

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_CLASSES;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, variant = "raised", color, isFilled, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={variant === "raised" && SHADOWS.card}
      className={joinClasses("h-11 w-11 items-center justify-center rounded-full", BACKGROUND_CLASSES[variant])}
    >
      <View className={isDisabled ? "opacity-40" : "opacity-100"}>
        <Icon name={icon} color={color} isFilled={isFilled} />
      </View>
    </Touchable>
  );
}
