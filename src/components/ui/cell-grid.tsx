import { Children, type PropsWithChildren } from "react";
import { View } from "react-native";

import { useLayout } from "@/providers/layout";

function useCellClass(): string {
  const { isCompact, isStacked } = useLayout();
  if (isStacked) return "w-1/2 p-1";
  return isCompact ? "w-1/3 p-1" : "w-1/4 p-1";
}

/** Four equal columns, or fewer on a narrow phone or with large text. */
export function CellGrid({ children }: PropsWithChildren) {
  const cellClass = useCellClass();

  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (cell) => (
        <View className={cellClass}>{cell}</View>
      ))}
    </View>
  );
}
