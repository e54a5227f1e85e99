import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useResetCodeMutation, useResetPasswordMutation } from "@/api/passwords";
import { AuthLayout } from "@/components/account/auth-layout";
import { CodeField, PasswordField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { LinkButton } from "@/components/ui/link-button";
import { bindFieldError, useValidatedForm } from "@/hooks/use-validated-form";
import { codeSchema, newPasswordSchema } from "@/lib/field-schemas";
import { showSuccessToast } from "@/lib/toast";
import type { ScreenProps } from "@/navigation/types";

const resetSchema = z.object({ code: codeSchema, new_password: newPasswordSchema });

export function ResetPasswordScreen({ route }: ScreenProps<"ResetPassword">) {
  const { t } = useTranslation();
  const { email } = route.params;
  const requestMutation = useResetCodeMutation();
  const resetMutation = useResetPasswordMutation();
  const { control, handleSubmit, setError, setFocus } = useValidatedForm(resetSchema, { code: "", new_password: "" });

  function resendCode() {
    if (!requestMutation.isPending)
      requestMutation.mutate(email, { onSuccess: () => showSuccessToast(t("verification.resent")) });
  }

  const submitForm = handleSubmit((values) =>
    resetMutation.mutate({ ...values, email }, { onError: bindFieldError(setError, "code", "invalid_code") }),
  );

  return (
    <AuthLayout title={t("passwords.resetTitle")} message={t("passwords.resetMessage", { email })}>
      <CodeField control={control} name="code" onSubmitEditing={() => setFocus("new_password")} />
      <PasswordField
        control={control}
        name="new_password"
        isNew
        label={t("passwords.new")}
        onSubmitEditing={submitForm}
      />
      <Button className="mt-2" label={t("passwords.reset")} isBusy={resetMutation.isPending} onPress={submitForm} />
      <LinkButton className="self-center" label={t("verification.resend")} onPress={resendCode} />
    </AuthLayout>
  );
}
