import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useResetCodeMutation } from "@/api/passwords";
import { AuthLayout } from "@/components/account/auth-layout";
import { EmailField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { emailSchema } from "@/lib/field-schemas";
import type { ScreenProps } from "@/navigation/types";

const requestSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<"ForgotPassword">) {
  const { t } = useTranslation();
  const requestMutation = useResetCodeMutation();
  const { control, handleSubmit } = useValidatedForm(requestSchema, { email: route.params.email });

  const submitForm = handleSubmit(({ email }) =>
    requestMutation.mutate(email, { onSuccess: () => navigation.navigate("ResetPassword", { email }) }),
  );

  return (
    <AuthLayout title={t("passwords.forgotTitle")} message={t("passwords.forgotMessage")}>
      <EmailField control={control} name="email" returnKeyType="go" onSubmitEditing={submitForm} />
      <Button className="mt-2" label={t("verification.send")} isBusy={requestMutation.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}
