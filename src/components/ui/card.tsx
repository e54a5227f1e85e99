import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { type PressableProps, View, type ViewProps } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { SHADOWS } from "@/constants/theme";
import { joinClasses } from "@/lib/strings";

export function Card({ className, ...props }: ViewProps) {
  return <View style={SHADOWS.card} className={joinClasses("rounded-card bg-card", className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps) {
  return <Touchable style={SHADOWS.card} className={joinClasses("rounded-card bg-card", className)} {...props} />;
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

/** A card whose children are rows with a divider between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
