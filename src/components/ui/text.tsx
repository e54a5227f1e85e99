import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useIsNarrowScreen } from "@/providers/screen-width";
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

export type TextProps = NativeTextProps & {
  variant?: Variant;
  weight?: keyof typeof WEIGHTS;
  color?: ColorName;
};

export function Text({ variant = "body", weight, color = "foreground", style, ...props }: TextProps) {
  const palette = usePalette();
  const variantStyle = VARIANTS[variant];
  const sizeOverride = useIsNarrowScreen() && NARROW_SCREEN_SIZES[variant];

  return (
    <NativeText
      // Headings are already large, so they grow less than body text with the phone's text size.
      maxFontSizeMultiplier={variantStyle.fontSize > VARIANTS.section.fontSize ? 1.2 : 1.8}
      lineBreakStrategyIOS="standard"
      style={[variantStyle, sizeOverride, weight && { fontWeight: WEIGHTS[weight] }, { color: palette[color] }, style]}
      {...props}
    />
  );
}
