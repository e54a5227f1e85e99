import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useSignInMutation } from "@/api/account";
import { AuthLayout } from "@/components/account/auth-layout";
import { EmailField, PasswordField } from "@/components/account/credential-fields";
import { Button } from "@/components/ui/button";
import { LinkButton } from "@/components/ui/link-button";
import { bindFieldError, useValidatedForm } from "@/hooks/use-validated-form";
import { emailSchema } from "@/lib/field-schemas";
import type { ScreenProps } from "@/navigation/types";

const signInSchema = z.object({ email: emailSchema, password: z.string().min(1) });

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const signInMutation = useSignInMutation();
  const { control, getValues, handleSubmit, setError, setFocus } = useValidatedForm(signInSchema, {
    email: "",
    password: "",
  });
  const reason = route.params?.reason ?? "default";

  const submitForm = handleSubmit((values) =>
    signInMutation.mutate(values, { onError: bindFieldError(setError, "password", "invalid_credentials") }),
  );

  return (
    <AuthLayout title={t(`auth.reasons.${reason}.title`)} message={t(`auth.reasons.${reason}.message`)}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus("password")} />
      <PasswordField control={control} name="password" onSubmitEditing={submitForm} />
      <LinkButton
        className="self-end"
        label={t("passwords.forgot")}
        onPress={() => navigation.navigate("ForgotPassword", { email: getValues("email") })}
      />
      <Button label={t("auth.signIn")} isBusy={signInMutation.isPending} onPress={submitForm} />
      <Button variant="secondary" label={t("auth.createAccount")} onPress={() => navigation.navigate("SignUp")} />
    </AuthLayout>
  );
}
