import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { Language } from "@/api/generated";
import { en } from "@/i18n/en";
import { ja } from "@/i18n/ja";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function resolveLanguage(preference: Language | "system"): Language {
  if (preference !== "system") return preference;
  return getLocales()[0]?.languageCode === "ja" ? "ja" : "en";
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: resolveLanguage("system"),
  initAsync: false,
  // React Native renders text without parsing markup.
  interpolation: { escapeValue: false },
});
