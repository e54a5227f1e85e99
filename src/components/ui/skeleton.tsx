import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

import { Card } from "@/components/ui/card";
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

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={joinClasses("rounded-cell bg-secondary", className)} />;
}

function SkeletonCard({ imageClass }: { imageClass: string }) {
  return (
    <Card className="flex-row items-center gap-3 p-3">
      <SkeletonBlock className={imageClass} />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-4 w-4/5" />
        <SkeletonBlock className="h-3 w-1/2" />
      </View>
    </Card>
  );
}

export function ListSkeleton({ rowCount = 4, imageClass = "h-14 w-14" }: { rowCount?: number; imageClass?: string }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonCard key={index} imageClass={imageClass} />
      ))}
    </Skeleton>
  );
}

/** For screens that open with a hero card. */
export function HeroSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-40" />
      <SkeletonCard imageClass="h-14 w-14" />
      <SkeletonCard imageClass="h-14 w-14" />
    </Skeleton>
  );
}
