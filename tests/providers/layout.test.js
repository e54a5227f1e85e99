import { render, renderHook, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { FontScaleLimit, Text } from "@/components/ui/text";
import { LayoutProvider, useLayout } from "@/providers/layout";

function setWindow(width, fontScale) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
}

it.each([
  { width: 390, fontScale: 1, isCompact: false, isStacked: false },
  { width: 320, fontScale: 1, isCompact: true, isStacked: false },
  { width: 320, fontScale: 0.8, isCompact: true, isStacked: false },
  { width: 390, fontScale: 1.35, isCompact: true, isStacked: false },
  { width: 320, fontScale: 1.35, isCompact: true, isStacked: true },
  { width: 430, fontScale: 2, isCompact: true, isStacked: true },
])("chooses the layout for width $width and font scale $fontScale", ({ width, fontScale, ...expectedLayout }) => {
  setWindow(width, fontScale);

  const { result } = renderHook(useLayout, { wrapper: LayoutProvider });

  expect(result.current).toMatchObject(expectedLayout);
});

it("doubles a text's line limit in the stacked layout", () => {
  setWindow(320, 2);

  render(<Text numberOfLines={2}>Trattoria Luce</Text>, { wrapper: LayoutProvider });

  expect(screen.getByText("Trattoria Luce")).toHaveProp("numberOfLines", 4);
});

it("limits the font scale in a bar", () => {
  render(<Text>Reserve</Text>, { wrapper: FontScaleLimit });

  expect(screen.getByText("Reserve")).toHaveProp("maxFontSizeMultiplier", 1.3);
});
