import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useLauncher } from "@/hooks/use-launcher";

export function CallButton({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useLauncher();
  return <Button icon="phone" label={t("facility.call", { phone })} onPress={() => dialPhoneNumber(phone)} />;
}
