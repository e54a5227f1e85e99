import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

type AdaptiveRowProps = PropsWithChildren<{ trailing: ReactNode; className: string }>;

/** children fill the row beside trailing. In the stacked layout trailing moves below them unless both fit unwrapped. */
export function AdaptiveRow({ trailing, className, children }: AdaptiveRowProps) {
  const { isStacked } = useLayout();

  return (
    <View className={joinClasses("flex-row gap-x-2 gap-y-1", isStacked ? "flex-wrap" : "flex-nowrap", className)}>
      <View className={isStacked ? "shrink grow" : "flex-1"}>{children}</View>
      {trailing}
    </View>
  );
}
