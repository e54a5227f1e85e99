const { PALETTES } = require("./src/constants/theme");

// PaletteProvider sets each variable to the channels of the active palette's color.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
  content: ["./src/**/*.{ts,tsx}", "./dev/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: { ...colors, transparent: "transparent" },
    extend: { borderRadius: { cell: "14px", control: "16px", card: "20px", hero: "24px" } },
  },
};
