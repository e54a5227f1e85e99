import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Illustration } from "@/components/ui/illustration";
import type { IllustrationName } from "@/constants/illustrations";
import { HERO_GRADIENTS, type HeroTone } from "@/constants/theme";
import { useLayout } from "@/providers/layout";
import { useThemeName } from "@/providers/theme";

export function HeroGradient({ tone = "primary" }: { tone?: HeroTone }) {
  const themeName = useThemeName();

  return (
    <LinearGradient
      colors={HERO_GRADIENTS[themeName][tone]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

type HeroCardProps = PropsWithChildren<{ tone?: HeroTone; illustration?: IllustrationName; footer?: ReactNode }>;

/** Its gradient is light in both themes, so text on it uses the on-primary color. */
export function HeroCard({ tone, illustration, footer, children }: HeroCardProps) {
  const { isCompact, isStacked } = useLayout();

  return (
    <View className="gap-3 overflow-hidden rounded-hero p-5">
      <HeroGradient tone={tone} />
      <View className="flex-row items-center gap-1">
        <View className="flex-1 items-start">{children}</View>
        {illustration && !isStacked && (
          <View className="-my-2 -mr-3" style={{ transform: [{ rotate: "6deg" }] }}>
            <Illustration name={illustration} size={isCompact ? 84 : 116} />
          </View>
        )}
      </View>
      {footer}
    </View>
  );
}
