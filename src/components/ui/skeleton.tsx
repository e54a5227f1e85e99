import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Card, RowGroup } from "@/components/ui/card";
import { joinClasses } from "@/lib/strings";

/** Pulses its children, and announces them as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={t("common.loading")} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}

const RADIUS_CLASSES = { cell: "rounded-cell", hero: "rounded-hero", full: "rounded-full" };

type SkeletonBlockProps = { radius?: keyof typeof RADIUS_CLASSES; className: string };

export function SkeletonBlock({ radius = "cell", className }: SkeletonBlockProps) {
  return <View className={joinClasses("bg-secondary", RADIUS_CLASSES[radius], className)} />;
}

/** A title above a line of detail. children appear below them. */
export function SkeletonText({ children }: PropsWithChildren) {
  return (
    <View className="grow gap-2.5">
      <SkeletonBlock className="h-4 w-3/5" />
      <SkeletonBlock className="h-3 w-2/5" />
      {children}
    </View>
  );
}

/** A card with an image beside its text. children appear below the text. */
export function SkeletonCard({ imageClass = "h-14 w-14", children }: PropsWithChildren<{ imageClass?: string }>) {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <SkeletonBlock className={imageClass} />
      <SkeletonText>{children}</SkeletonText>
    </Card>
  );
}

export function SkeletonRowGroup({ rowCount }: { rowCount: number }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="h-[60px] flex-row items-center gap-3">
          <SkeletonBlock radius="full" className="h-10 w-10" />
          <SkeletonText />
        </View>
      ))}
    </RowGroup>
  );
}

export function SkeletonGroupHeading() {
  return <SkeletonBlock className="mt-2 h-3 w-24" />;
}
