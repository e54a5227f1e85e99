import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { getErrorCode } from "@/api/errors";
import { useChangePasswordMutation } from "@/api/passwords";
import { PasswordField } from "@/components/account/credential-fields";
import { Callout } from "@/components/ui/callout";
import { EditorScreen } from "@/components/ui/editor-screen";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { newPasswordSchema } from "@/lib/field-schemas";

const passwordSchema = z.object({ current_password: z.string().min(1), new_password: newPasswordSchema });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const changeMutation = useChangePasswordMutation();
  const { control, handleSubmit, setError, setFocus } = useValidatedForm(passwordSchema, {
    current_password: "",
    new_password: "",
  });
  const { isDirty } = useFormState({ control });

  function showPasswordError(error: unknown) {
    if (getErrorCode(error) === "invalid_credentials")
      setError("current_password", { message: t("passwords.wrongCurrent") });
  }

  const submitForm = handleSubmit((values) => changeMutation.mutate(values, { onError: showPasswordError }));

  return (
    <EditorScreen
      title={t("passwords.change")}
      successMessage={t("passwords.changed")}
      isDirty={isDirty}
      submission={changeMutation}
      onSubmit={submitForm}
    >
      <Callout tone="primary" illustration="lock" message={t("passwords.changeHint")} />
      <PasswordField
        control={control}
        name="current_password"
        label={t("passwords.current")}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("new_password")}
      />
      <PasswordField
        control={control}
        name="new_password"
        isNew
        label={t("passwords.new")}
        onSubmitEditing={submitForm}
      />
    </EditorScreen>
  );
}
