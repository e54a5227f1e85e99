import { createContext, type PropsWithChildren, use } from "react";
import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

// Every Text reads this, so one provider listens to the window instead of each of them.
const IsNarrowScreenContext = createContext(false);

export function ScreenWidthProvider({ children }: PropsWithChildren) {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  return <IsNarrowScreenContext value={isNarrow}>{children}</IsNarrowScreenContext>;
}

export function useIsNarrowScreen(): boolean {
  return use(IsNarrowScreenContext);
}
