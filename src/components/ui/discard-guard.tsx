import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";

/** Asks before the user goes back from a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    // A form replaces itself with its result after it is submitted.
    if (action.type === "REPLACE") navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t("states.discardTitle")}
      message={t("states.discardMessage")}
      confirmButton={{ label: t("states.discard"), onPress: () => navigation.dispatch(blockedAction) }}
      dismissLabel={t("states.keepEditing")}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
