import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useSignUpMutation } from "@/api/account";
import { AuthLayout } from "@/components/account/auth-layout";
import { DisplayNameField, EmailField, PasswordField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { useLanguage } from "@/hooks/use-language";
import { bindFieldError, useValidatedForm } from "@/hooks/use-validated-form";
import { displayNameSchema, emailSchema, newPasswordSchema } from "@/lib/field-schemas";
import type { ScreenProps } from "@/navigation/types";

const signUpSchema = z.object({ display_name: displayNameSchema, email: emailSchema, password: newPasswordSchema });

export function SignUpScreen({ navigation }: ScreenProps<"SignUp">) {
  const { t } = useTranslation();
  const language = useLanguage();
  const signUpMutation = useSignUpMutation();
  const { control, handleSubmit, setError, setFocus } = useValidatedForm(signUpSchema, {
    display_name: "",
    email: "",
    password: "",
  });

  const submitForm = handleSubmit((values) =>
    signUpMutation.mutate({ ...values, language }, { onError: bindFieldError(setError, "email", "duplicate_email") }),
  );

  return (
    <AuthLayout title={t("auth.signUpTitle")} message={t("auth.signUpMessage")}>
      <DisplayNameField
        control={control}
        name="display_name"
        returnKeyType="next"
        onSubmitEditing={() => setFocus("email")}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
      <PasswordField control={control} name="password" isNew onSubmitEditing={submitForm} />
      <Button className="mt-2" label={t("auth.signUp")} isBusy={signUpMutation.isPending} onPress={submitForm} />
      <Button variant="secondary" label={t("auth.haveAccount")} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
