import { useTranslation } from "react-i18next";

import { LinkButton } from "@/components/ui/link-button";
import { Text } from "@/components/ui/text";
import { useLauncher } from "@/hooks/use-launcher";

/** A visit's note, and its phone number as a button that dials. */
export function ContactDetails({
  visit: { note, contact_phone: phone },
}: {
  visit: { note: string; contact_phone: string | null };
}) {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useLauncher();

  return (
    <>
      {note !== "" && <Text variant="detail">{t("staff.quotedNote", { note })}</Text>}
      {phone ? (
        <LinkButton
          icon="phone"
          className="-mb-1 self-start"
          label={phone}
          accessibilityLabel={t("facility.call", { phone })}
          onPress={() => dialPhoneNumber(phone)}
        />
      ) : null}
    </>
  );
}
