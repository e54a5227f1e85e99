import { Appearance } from "react-native";

import { appearanceGateway } from "@/gateways/appearance";

it.each([
  ["dark", "dark"],
  ["system", "unspecified"],
])("sets the theme %s as the color scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  appearanceGateway.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
