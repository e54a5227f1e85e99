import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useSignInMutation } from "@/api/account";
import { getErrorCode } from "@/api/errors";
import { AuthLayout } from "@/components/account/auth-layout";
import { EmailField, PasswordField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { emailSchema } from "@/lib/field-schemas";
import type { ScreenProps } from "@/navigation/types";

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const signInMutation = useSignInMutation();
  const { control, handleSubmit, setError, setFocus } = useValidatedForm(signInSchema, { email: "", password: "" });
  const reason = route.params?.reason ?? "default";

  function showCredentialsError(error: unknown) {
    if (getErrorCode(error) === "invalid_credentials")
      setError("password", { message: t("errors.invalid_credentials") });
  }

  const submitForm = handleSubmit((values) => signInMutation.mutate(values, { onError: showCredentialsError }));

  return (
    <AuthLayout title={t(`auth.reasons.${reason}.title`)} message={t(`auth.reasons.${reason}.message`)}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <Button className="mt-2" label={t("auth.signIn")} isBusy={signInMutation.isPending} onPress={submitForm} />
      <Button variant="secondary" label={t("auth.createAccount")} onPress={() => navigation.navigate("SignUp")} />
    </AuthLayout>
  );
}
