import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, type PropsWithChildren, use, useEffect } from "react";
import { useColorScheme, View } from "react-native";

import { type Palette, PALETTES, type ThemeName } from "@/constants/theme";
import { useGateways } from "@/providers/gateways";
import { usePreferencesStore } from "@/stores/preferences";

/** Converts "#18181B" to "24 24 27", the form that Tailwind's opacity modifiers need. */
function formatColorChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");
}

function buildColorVariables(palette: Palette) {
  const entries = Object.entries(palette).map(([name, hexColor]) => [`--${name}`, formatColorChannels(hexColor)]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES = { light: buildColorVariables(PALETTES.light), dark: buildColorVariables(PALETTES.dark) };

const ThemeNameContext = createContext<ThemeName>("light");

export function PaletteProvider({ children }: PropsWithChildren) {
  const systemTheme = useColorScheme() === "dark" ? "dark" : "light";
  const preference = usePreferencesStore((state) => state.theme);
  const themeName = preference === "system" ? systemTheme : preference;
  const { appearance } = useGateways();

  useEffect(() => {
    appearance.setTheme(preference);
  }, [appearance, preference]);

  return (
    <ThemeNameContext value={themeName}>
      <StatusBar style={themeName === "dark" ? "light" : "dark"} />
      <View className="flex-1 overflow-hidden bg-background" style={COLOR_VARIABLES[themeName]}>
        {children}
      </View>
    </ThemeNameContext>
  );
}

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

/** For props that take a color value. Views use class names such as bg-card. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
