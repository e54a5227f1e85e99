import type { PropsWithChildren } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import type { ColorName } from "@/constants/theme";
import { joinClasses } from "@/lib/strings";
import { usePalette } from "@/providers/theme";
import { useIsDisconnected } from "@/stores/connection";

type Appearance = { backgroundClass: string; color: ColorName };

const VARIANTS = {
  primary: { backgroundClass: "bg-primary", color: "on-primary" },
  secondary: { backgroundClass: "bg-secondary", color: "foreground" },
  onHero: { backgroundClass: "bg-on-primary", color: "on-inverse" },
  danger: { backgroundClass: "bg-danger-soft", color: "danger" },
  dangerText: { backgroundClass: "bg-transparent", color: "danger" },
} satisfies Record<string, Appearance>;

type Variant = keyof typeof VARIANTS;

function getDisabledAppearance(variant: Variant): Appearance {
  if (variant === "onHero") return { backgroundClass: "bg-on-primary/10", color: "on-primary" };
  return { backgroundClass: variant === "dangerText" ? "bg-transparent" : "bg-secondary", color: "muted" };
}

export type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: Variant;
  size?: "regular" | "small";
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isLocked?: boolean;
  /** Disables the button while there is no connection to the server. */
  requiresConnection?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = "primary",
  size = "regular",
  icon,
  isBusy = false,
  isDisabled = false,
  isLocked = false,
  requiresConnection = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const isDisconnected = useIsDisconnected();
  const isUnavailable = isDisabled || (requiresConnection && isDisconnected);
  const { backgroundClass, color } = isUnavailable ? getDisabledAppearance(variant) : VARIANTS[variant];
  const isSmall = size === "small";

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy || isLocked}
      onPress={() => onPress()}
      className={joinClasses(
        "shrink flex-row items-center justify-center py-1.5",
        isSmall ? "min-h-11 rounded-cell px-3.5" : "min-h-[52px] rounded-control px-4",
        backgroundClass,
        className,
      )}
    >
      {/* The hidden label keeps a busy button's size, so that nothing around it moves. */}
      <View className={joinClasses("shrink flex-row items-center gap-2", isBusy ? "opacity-0" : "opacity-100")}>
        {icon && <Icon name={icon} size={isSmall ? 16 : 19} color={color} />}
        <Text variant={isSmall ? "label" : "cardTitle"} weight="bold" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={palette[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

/** Buttons side by side. A button that does not fit moves to the next line, so each needs a "grow" class. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap items-center gap-2">{children}</View>;
}
