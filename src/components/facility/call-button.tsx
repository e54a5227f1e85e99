import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/ui/button";
import { useLauncher } from "@/hooks/use-launcher";

type CallButtonProps = Pick<ButtonProps, "variant" | "size"> & { phone: string };

export function CallButton({ phone, ...buttonProps }: CallButtonProps) {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useLauncher();
  return (
    <Button
      icon="phone"
      label={t("facility.call", { phone })}
      onPress={() => dialPhoneNumber(phone)}
      {...buttonProps}
    />
  );
}
