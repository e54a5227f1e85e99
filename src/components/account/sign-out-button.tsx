import { useTranslation } from "react-i18next";

import { signOut } from "@/api/account";
import { ConfirmButton } from "@/components/ui/confirm-button";

export function SignOutButton() {
  const { t } = useTranslation();

  return (
    <ConfirmButton
      variant="secondary"
      icon="signOut"
      label={t("account.signOut")}
      sheet={{
        title: t("account.signOutTitle"),
        message: t("account.signOutMessage"),
        confirmButton: { label: t("account.signOut"), onPress: signOut },
        dismissLabel: t("account.staySignedIn"),
      }}
    />
  );
}
