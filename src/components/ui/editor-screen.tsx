import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { DiscardGuard } from "@/components/ui/discard-guard";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { showSuccessToast } from "@/lib/toast";

type EditorScreenProps = PropsWithChildren<{
  title: string;
  submitLabel?: string;
  successMessage?: string;
  isDirty: boolean;
  /** The state of the mutation that onSubmit starts. */
  submission: { isPending: boolean; isSuccess: boolean };
  onSubmit: () => void;
}>;

/** A form screen that guards unsaved input, and closes once its submission succeeds. */
export function EditorScreen({
  title,
  submitLabel,
  successMessage,
  isDirty,
  submission,
  onSubmit,
  children,
}: EditorScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const closeEditor = useEffectEvent(() => {
    showSuccessToast(successMessage ?? t("common.saved"));
    navigation.goBack();
  });

  // An effect, so that DiscardGuard has stopped guarding before the screen closes.
  useEffect(() => {
    if (submission.isSuccess) closeEditor();
  }, [submission.isSuccess]);

  const footer = (
    <ActionBar requiresConnection>
      <Button
        label={submitLabel ?? t("common.save")}
        requiresConnection
        isBusy={submission.isPending}
        onPress={onSubmit}
      />
    </ActionBar>
  );

  return (
    <Screen header={<TopBar title={title} />} footer={footer}>
      {children}
      <DiscardGuard hasUnsavedInput={isDirty && !submission.isSuccess} />
    </Screen>
  );
}
