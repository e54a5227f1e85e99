import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Visit } from "@/api/history";
import { type ButtonProps } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useDateFormat } from "@/hooks/use-date-format";
import { useVisitSummary } from "@/hooks/use-visit-summary";
import { joinDetails } from "@/lib/strings";
import { showSuccessToast } from "@/lib/toast";
import { getVisitTime } from "@/lib/visits";

type CancelVisitButtonProps<Result> = Omit<ButtonProps, "label" | "onPress"> & {
  visit: Visit;
  label?: string;
  mutation: UseMutationResult<Result, Error, void>;
};

/** Cancels a member's visit after asking. */
export function CancelVisitButton<Result>({ visit, label, mutation, ...buttonProps }: CancelVisitButtonProps<Result>) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { detail } = useVisitSummary(visit);

  const confirmLabel = t(`${visit.kind}.cancelConfirm`);

  function cancelVisit() {
    mutation.mutate(undefined, { onSuccess: () => showSuccessToast(t(`${visit.kind}.cancelled`)) });
  }

  return (
    <ConfirmButton
      variant="dangerText"
      label={label ?? confirmLabel}
      requiresConnection
      sheet={{
        title: t(`${visit.kind}.cancelTitle`),
        message: joinDetails(visit.facility.name, formatDateTime(getVisitTime(visit), "medium"), detail),
        confirmButton: { label: confirmLabel, isBusy: mutation.isPending, onPress: cancelVisit },
        dismissLabel: t(`${visit.kind}.keep`),
      }}
      {...buttonProps}
    />
  );
}
