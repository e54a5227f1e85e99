import { type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { SingleActionBar } from "@/components/ui/action-bar";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { useCloseOnSuccess } from "@/hooks/use-close-on-success";

type EditorScreenProps = PropsWithChildren<{
  title: string;
  submitLabel?: string;
  successMessage?: string;
  isDirty: boolean;
  /** The state of the mutation that onSubmit starts. */
  submission: { isPending: boolean; isSuccess: boolean };
  /** The record was deleted or ended, which closes the screen as a save does. */
  isRemoved?: boolean;
  /** A control shows an error, so the form cannot be submitted. */
  isInvalid?: boolean;
  onSubmit: () => void;
}>;

/** A form screen that guards unsaved input, and closes once its submission succeeds. */
export function EditorScreen({
  title,
  submitLabel,
  successMessage,
  isDirty,
  submission,
  isRemoved = false,
  isInvalid = false,
  onSubmit,
  children,
}: EditorScreenProps) {
  const { t } = useTranslation();
  const isFinished = submission.isSuccess || isRemoved;
  useCloseOnSuccess(isFinished, successMessage ?? t(isRemoved ? "common.deleted" : "common.saved"));

  const footer = (
    <SingleActionBar
      label={submitLabel ?? t("common.save")}
      isDisabled={isInvalid}
      isBusy={submission.isPending}
      onPress={onSubmit}
    />
  );

  return (
    <Screen header={<TopBar title={title} />} footer={footer}>
      {children}
      <DiscardGuard hasUnsavedInput={isDirty && !isFinished} />
    </Screen>
  );
}
