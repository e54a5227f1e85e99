import { createContext, type PropsWithChildren, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useLayout } from "@/providers/layout";
import { usePalette } from "@/providers/theme";

const WEIGHTS = { regular: "400", medium: "500", bold: "700" } as const;

const VARIANTS = {
  display: { fontSize: 52, lineHeight: 60, fontWeight: WEIGHTS.bold, letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: WEIGHTS.bold, letterSpacing: -0.4 },
  headline: { fontSize: 23, lineHeight: 29, fontWeight: WEIGHTS.bold, letterSpacing: -0.3 },
  section: { fontSize: 19, lineHeight: 25, fontWeight: WEIGHTS.bold },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: WEIGHTS.bold },
  body: { fontSize: 15, lineHeight: 21, fontWeight: WEIGHTS.regular },
  label: { fontSize: 14, lineHeight: 19, fontWeight: WEIGHTS.medium },
  detail: { fontSize: 13, lineHeight: 18, fontWeight: WEIGHTS.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: WEIGHTS.medium },
} satisfies Record<string, TextStyle>;

type Variant = keyof typeof VARIANTS;

// Japanese headings wrap inside a word, so these are smaller on a narrow screen.
const NARROW_SCREEN_SIZES: Partial<Record<Variant, TextStyle>> = {
  title: { fontSize: 23, lineHeight: 30 },
  headline: { fontSize: 20, lineHeight: 26 },
  section: { fontSize: 17, lineHeight: 23 },
};

// Larger variants grow less with the phone's text size, but stay larger than the variants below them.
export const MAX_FONT_SCALES: Record<Variant, number> = {
  display: 1.15,
  title: 1.4,
  headline: 1.5,
  section: 1.65,
  cardTitle: 1.7,
  body: 1.8,
  label: 1.8,
  detail: 1.8,
  caption: 1.8,
};

const LIMITED_FONT_SCALE = 1.3;
const FontScaleLimitContext = createContext(Infinity);

/** Limits the font scale in a header, footer or overlay, so that it leaves room for the content. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  return <FontScaleLimitContext value={LIMITED_FONT_SCALE}>{children}</FontScaleLimitContext>;
}

export type TextProps = NativeTextProps & {
  variant?: Variant;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
};

/** In the stacked layout a line holds about half as much, so numberOfLines is doubled. */
export function Text({
  variant = "body",
  weight,
  color = "foreground",
  maxFontSizeMultiplier,
  numberOfLines,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  const { isNarrowScreen, isStacked } = useLayout();
  const maxFontScale = Math.min(maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant], use(FontScaleLimitContext));

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={numberOfLines && isStacked && props.allowFontScaling !== false ? numberOfLines * 2 : numberOfLines}
      lineBreakStrategyIOS="standard"
      style={[
        VARIANTS[variant],
        isNarrowScreen && NARROW_SCREEN_SIZES[variant],
        weight && { fontWeight: WEIGHTS[weight] },
        { color: palette[color] },
        style,
      ]}
      {...props}
    />
  );
}
