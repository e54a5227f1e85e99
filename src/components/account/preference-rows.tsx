import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { OptionSheet } from "@/components/ui/option-sheet";
import { updatePreferences, usePreferencesStore } from "@/stores/preferences";

const LANGUAGES = ["system", "ja", "en"] as const;
const THEMES = ["system", "light", "dark"] as const;

export function PreferenceRows() {
  const { t } = useTranslation();
  const { language, theme } = usePreferencesStore();
  const [openSheet, setOpenSheet] = useState<"language" | "theme">();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="language"
          title={t("account.language")}
          subtitle={t(`account.languages.${language}`)}
          onPress={() => setOpenSheet("language")}
        />
        <ListRow
          icon="theme"
          title={t("account.theme")}
          subtitle={t(`account.themes.${theme}`)}
          onPress={() => setOpenSheet("theme")}
        />
      </RowGroup>
      {openSheet === "language" && (
        <OptionSheet
          title={t("account.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`account.languages.${value}`) }))}
          selectedValue={language}
          onSelect={(value) => updatePreferences({ language: value })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === "theme" && (
        <OptionSheet
          title={t("account.theme")}
          options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
          selectedValue={theme}
          onSelect={(value) => updatePreferences({ theme: value })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
