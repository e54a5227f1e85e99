import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useProfileQuery, useVerificationCodeMutation, useVerifyEmailMutation } from "@/api/account";
import { CodeField } from "@/components/account/credential-fields";
import { SingleActionBar } from "@/components/ui/action-bar";
import { EmptyState } from "@/components/ui/empty-state";
import { LinkButton } from "@/components/ui/link-button";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useCloseOnSuccess } from "@/hooks/use-close-on-success";
import { bindFieldError, useValidatedForm } from "@/hooks/use-validated-form";
import { codeSchema } from "@/lib/field-schemas";
import { showSuccessToast } from "@/lib/toast";

const verificationSchema = z.object({ code: codeSchema });

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const email = useProfileQuery().data?.email ?? "";
  const requestMutation = useVerificationCodeMutation();
  const verifyMutation = useVerifyEmailMutation();
  const [hasSentCode, setHasSentCode] = useState(false);
  const { control, handleSubmit, setError } = useValidatedForm(verificationSchema, { code: "" });
  useCloseOnSuccess(verifyMutation.isSuccess, t("verification.done"));

  function requestCode() {
    requestMutation.mutate(undefined, {
      onSuccess() {
        setHasSentCode(true);
        if (hasSentCode) showSuccessToast(t("verification.resent"));
      },
    });
  }

  const submitForm = handleSubmit((values) =>
    verifyMutation.mutate(values, { onError: bindFieldError(setError, "code", "invalid_code") }),
  );

  const footer = hasSentCode ? (
    <SingleActionBar label={t("verification.submit")} isBusy={verifyMutation.isPending} onPress={submitForm} />
  ) : (
    <SingleActionBar label={t("verification.send")} isBusy={requestMutation.isPending} onPress={requestCode} />
  );

  return (
    <Screen header={<TopBar title={t("verification.title")} />} footer={footer}>
      <EmptyState
        illustration="envelope"
        title={email}
        message={t(hasSentCode ? "verification.sent" : "verification.intro")}
      />
      {hasSentCode && (
        <>
          <CodeField control={control} name="code" onSubmitEditing={submitForm} />
          <LinkButton
            className="self-end"
            label={t("verification.resend")}
            onPress={() => !requestMutation.isPending && requestCode()}
          />
        </>
      )}
    </Screen>
  );
}
