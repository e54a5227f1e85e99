import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { SHADOWS } from "@/constants/theme";
import { TAB_BAR_HEIGHT, useBottomMargin } from "@/hooks/use-bottom-inset";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";
import { usePalette } from "@/providers/theme";

type FloatingTabBarProps = BottomTabBarProps & { icons: Record<string, IconName> };

export function FloatingTabBar({ state, descriptors, navigation, icons }: FloatingTabBarProps) {
  const bottom = useBottomMargin();
  const { background } = usePalette();

  return (
    <>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View
        role="tablist"
        className="absolute left-4 right-4 flex-row rounded-full border border-border bg-card px-2"
        style={[SHADOWS.floating, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = icons[route.name];
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              className="grow items-center justify-center gap-0.5"
              onPress={() => {
                playSelectionHaptic();
                navigation.navigate(route.name);
              }}
            >
              <View
                className={joinClasses(
                  "h-[30px] w-12 items-center justify-center rounded-full",
                  isSelected ? "bg-primary" : "bg-card",
                )}
              >
                {icon && <Icon name={icon} color={isSelected ? "on-primary" : "muted"} />}
              </View>
              <Text
                variant="caption"
                weight={isSelected ? "bold" : "regular"}
                color={isSelected ? "foreground" : "muted"}
                maxFontSizeMultiplier={1.1}
              >
                {descriptors[route.key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
