import { useIsMutating } from "@tanstack/react-query";
import { useState } from "react";
import { type Control, type FieldPathByValue, type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";

import { FieldFrame } from "@/components/ui/field-frame";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_FONT_SCALES } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";
import { usePalette, useThemeName } from "@/providers/theme";

export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps &
  FieldBinding<Values, Output> & { label: string; hint?: string; icon?: IconName };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  secureTextEntry,
  onSubmitEditing,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const palette = usePalette();
  const themeName = useThemeName();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const hasPendingMutation = useIsMutating() > 0;
  const movesFocus = inputProps.returnKeyType === "next";
  const multilineHeightClass = isStacked ? "min-h-40" : "min-h-[88px]";
  const validBorderClass = isFocused ? "border-foreground" : "border-border";

  return (
    <FieldFrame label={label} hint={hint} errorText={error?.message}>
      <View
        className={joinClasses(
          "flex-row items-center rounded-control border bg-card pl-4 pr-1",
          error ? "border-danger" : validBorderClass,
        )}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          secureTextEntry={secureTextEntry && !isRevealed}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALES.cardTitle}
          keyboardAppearance={themeName}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          className={joinClasses(
            "min-w-0 flex-1 py-3 pr-3 text-[16px] text-foreground",
            icon ? "pl-2.5" : "pl-0",
            inputProps.multiline ? multilineHeightClass : "min-h-[50px]",
          )}
          // Like the busy button, the return key must not submit a second time.
          onSubmitEditing={hasPendingMutation && !movesFocus ? undefined : onSubmitEditing}
          submitBehavior={movesFocus ? "submit" : undefined}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="muted"
            icon={isRevealed ? "hidden" : "visible"}
            label={t(isRevealed ? "auth.hidePassword" : "auth.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
