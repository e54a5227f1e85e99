import { Children, type PropsWithChildren } from "react";
import { useWindowDimensions, View } from "react-native";

const MIN_WIDTH_FOR_FOUR_COLUMNS = 350;

/** Four equal columns, or three on a narrow phone or with large text. */
export function CellGrid({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  const cellClass = width / fontScale < MIN_WIDTH_FOR_FOUR_COLUMNS ? "w-1/3 p-1" : "w-1/4 p-1";

  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (cell) => (
        <View className={cellClass}>{cell}</View>
      ))}
    </View>
  );
}
