import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";

import { type FieldBinding, TextField } from "@/components/ui/text-field";

type CredentialFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  returnKeyType?: "go" | "next";
  onSubmitEditing: () => void;
};

export function DisplayNameField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output> & Pick<TextInputProps, "returnKeyType" | "onSubmitEditing">,
) {
  const { t } = useTranslation();
  return <TextField icon="account" label={t("auth.name")} hint={t("auth.nameHint")} autoComplete="name" {...props} />;
}

export function EmailField<Values extends FieldValues, Output>(props: CredentialFieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      icon="email"
      label={t("auth.email")}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the "username" content type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  label,
  ...props
}: CredentialFieldProps<Values, Output> & { isNew?: boolean; label?: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      secureTextEntry
      icon="password"
      label={label ?? t("auth.password")}
      hint={isNew ? t("auth.passwordHint") : undefined}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: CredentialFieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      icon="code"
      label={t("verification.code")}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
