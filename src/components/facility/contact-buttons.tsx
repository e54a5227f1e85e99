import { useTranslation } from "react-i18next";

import type { FacilitySummary } from "@/api/generated";
import { Button, ButtonRow } from "@/components/ui/button";
import { useLauncher } from "@/hooks/use-launcher";

export function ContactButtons({ facility }: { facility: FacilitySummary }) {
  const { t } = useTranslation();
  const { openMapsPage, dialPhoneNumber } = useLauncher();
  const { phone } = facility;

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        className="grow"
        icon="pin"
        label={t("facility.openInMaps")}
        onPress={() => openMapsPage(facility)}
      />
      {phone ? (
        <Button
          variant="secondary"
          className="grow-[2]"
          icon="phone"
          label={t("facility.callShort")}
          onPress={() => dialPhoneNumber(phone)}
        />
      ) : null}
    </ButtonRow>
  );
}
