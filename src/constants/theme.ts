const SHARED_COLORS = {
  primary: "#DBEE69",
  "on-primary": "#18181B",
  "on-inverse": "#FAFAFA",
  highlight: "#FCD34D",
  star: "#F59E0B",
  heart: "#E11D48",
};

const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  background: "#F5F6F8",
  card: "#FFFFFF",
  foreground: "#18181B",
  muted: "#66666F",
  secondary: "#ECECEF",
  "selected-segment": "#FFFFFF",
  border: "#E4E4E7",
  inverse: "#18181B",
  "primary-soft": "#F3F9CF",
  link: "#4D6A00",
  "selected-accent": "#DBEE69",
  success: "#166534",
  "success-soft": "#DCFCE7",
  warning: "#92400E",
  "warning-soft": "#FEF3C7",
  danger: "#B91C1C",
  "danger-soft": "#FEE2E2",
  info: "#1D4ED8",
  "info-soft": "#DBEAFE",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: "#09090B",
  card: "#18181B",
  foreground: "#FAFAFA",
  muted: "#A1A1AA",
  secondary: "#27272A",
  "selected-segment": "#52525B",
  border: "#2E2E33",
  inverse: "#34343A",
  "primary-soft": "#272C12",
  link: "#DBEE69",
  "selected-accent": "#4D6A00",
  success: "#86EFAC",
  "success-soft": "#12301E",
  warning: "#FCD34D",
  "warning-soft": "#3A2A0C",
  danger: "#FCA5A5",
  "danger-soft": "#3D1517",
  info: "#93C5FD",
  "info-soft": "#152647",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
export type ThemeName = keyof typeof PALETTES;

const SHARED_HERO_GRADIENTS = { primary: ["#E6F58C", "#CFE153"], alert: ["#FDE68A", "#FBB024"] } as const;

export const HERO_GRADIENTS = {
  light: { ...SHARED_HERO_GRADIENTS, inactive: ["#ECECEF", "#D4D4D8"] },
  dark: { ...SHARED_HERO_GRADIENTS, inactive: ["#A1A1AA", "#8E8E97"] },
} as const;
export type HeroTone = keyof typeof HERO_GRADIENTS.light;

export const TONES = {
  neutral: { color: "muted", backgroundClass: "bg-secondary" },
  primary: { color: "foreground", backgroundClass: "bg-primary-soft" },
  success: { color: "success", backgroundClass: "bg-success-soft" },
  warning: { color: "warning", backgroundClass: "bg-warning-soft" },
  danger: { color: "danger", backgroundClass: "bg-danger-soft" },
  info: { color: "info", backgroundClass: "bg-info-soft" },
  inverse: { color: "on-inverse", backgroundClass: "bg-on-primary" },
} satisfies Record<string, { color: ColorName; backgroundClass: string }>;
export type Tone = keyof typeof TONES;

export const SHADOWS = {
  card: { boxShadow: "0 2px 12px rgba(24, 24, 27, 0.04)" },
  pin: { boxShadow: "0 2px 5px rgba(24, 24, 27, 0.18)" },
  floating: { boxShadow: "0 6px 20px rgba(24, 24, 27, 0.14)" },
};

export const SCREEN_MARGIN = 20;
export const CONTENT_GAP = 12;

/** Keeps a light status bar readable over any photo. */
export const STATUS_BAR_SCRIM = ["#00000073", "#00000000"] as const;
