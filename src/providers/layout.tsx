import { createContext, type PropsWithChildren, use, useMemo } from "react";
import { useWindowDimensions } from "react-native";

const MIN_REGULAR_SCREEN_WIDTH = 360;
// What the margins, an image and a control take from a typical row. It does not grow with the font scale.
const FIXED_ROW_WIDTH = 160;
const MIN_REGULAR_TEXT_WIDTH = 190;
const MIN_COMPACT_TEXT_WIDTH = 150;

type Layout = {
  /** The screen is narrow, whatever the font scale. */
  isNarrowScreen: boolean;
  /** The screen is narrow or the text is large, so images shrink. Also true when isStacked is. */
  isCompact: boolean;
  /** The text needs a row's whole width, so controls move below it and decoration is left out. */
  isStacked: boolean;
};

function computeLayout(width: number, fontScale: number): Layout {
  const textWidth = (width - FIXED_ROW_WIDTH) / Math.max(fontScale, 1);
  return {
    isNarrowScreen: width < MIN_REGULAR_SCREEN_WIDTH,
    isCompact: textWidth < MIN_REGULAR_TEXT_WIDTH,
    isStacked: textWidth < MIN_COMPACT_TEXT_WIDTH,
  };
}

// Every Text reads this, so one provider listens to the window instead of each of them.
const LayoutContext = createContext<Layout>({ isNarrowScreen: false, isCompact: false, isStacked: false });

export function LayoutProvider({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(() => computeLayout(width, fontScale), [fontScale, width]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  return use(LayoutContext);
}
