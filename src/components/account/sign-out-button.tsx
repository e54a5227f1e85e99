import { useState } from "react";
import { useTranslation } from "react-i18next";

import { signOut } from "@/api/account";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";

export function SignOutButton() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="secondary" icon="signOut" label={t("account.signOut")} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t("account.signOutTitle")}
          message={t("account.signOutMessage")}
          confirmButton={{ label: t("account.signOut"), onPress: signOut }}
          dismissLabel={t("account.staySignedIn")}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
