import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { usePalette, useThemeName } from "@/providers/theme";

const MAX_SEARCH_TEXT_LENGTH = 100;

type SearchInputProps = TextInputProps & { label: string; value: string; onChangeText: (text: string) => void };

export function SearchInput({ label, ...inputProps }: SearchInputProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const themeName = useThemeName();

  return (
    <View className="-mr-3 flex-row items-center">
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        returnKeyType="search"
        autoCapitalize="none"
        maxFontSizeMultiplier={1.4}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        placeholderTextColor={palette.muted}
        keyboardAppearance={themeName}
        className="min-h-[50px] min-w-0 flex-1 px-3 text-[16px] text-foreground"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <IconButton
          variant="plain"
          color="muted"
          icon="close"
          label={t("common.clearText")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
