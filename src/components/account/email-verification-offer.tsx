import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useProfileQuery } from "@/api/account";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";

export function EmailVerificationOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useProfileQuery().data?.is_email_verified !== false) return null;
  return (
    <RowGroup>
      <ListRow
        icon="email"
        title={t("verification.title")}
        subtitle={t("verification.offer")}
        onPress={() => navigation.navigate("VerifyEmail")}
      />
    </RowGroup>
  );
}
