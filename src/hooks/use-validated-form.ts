import { zodResolver } from "@hookform/resolvers/zod";
import type { ParseKeys, TFunction } from "i18next";
import { useEffect } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useController,
  useForm,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";

import { getErrorCode } from "@/api/errors";
import type { ErrorCode } from "@/api/generated";
import { i18n } from "@/i18n";
import { formatNumber } from "@/lib/numbers";
import { hideRetryToast } from "@/lib/toast";

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case "too_small": {
      const limit = formatNumber(Number(issue.minimum));
      if (issue.origin !== "string") return t("validation.minValue", { limit });
      return issue.input === "" ? t("validation.required") : t("validation.minLength", { limit });
    }
    case "too_big": {
      const limit = formatNumber(Number(issue.maximum));
      return t(issue.origin === "string" ? "validation.maxLength" : "validation.maxValue", { limit });
    }
    case "invalid_format":
      return t(issue.format === "email" ? "validation.email" : "validation.invalid");
    case "custom":
      return t(issue.params?.textKey as Extract<ParseKeys, `validation.${string}`>);
    default:
      return t("validation.invalid");
  }
}

/** useForm with errors in the user's language. A refinement names its text with params.textKey. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
    defaultValues,
  });
  // The error toast's Retry would send the values from before the change.
  useEffect(() => form.subscribe({ formState: { values: true }, callback: hideRetryToast }), [form]);
  return form;
}

/** Binds a control that takes value and onChange to a form field. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
) {
  const { value, onChange } = useController({ control, name }).field;
  return { value, onChange };
}

/** Returns a mutation's onError, which shows the server's refusal with errorCode beside a field. */
export function bindFieldError<Name extends string>(
  setError: (name: NoInfer<Name>, error: { message: string }) => void,
  name: Name,
  errorCode: ErrorCode,
) {
  return (error: unknown) => {
    if (getErrorCode(error) === errorCode) setError(name, { message: i18n.t(`errors.${errorCode}`) });
  };
}
