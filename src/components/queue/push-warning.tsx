import { useTranslation } from "react-i18next";

import { useProfileQuery, useUpdateProfileMutation } from "@/api/account";
import { Callout } from "@/components/ui/callout";
import { LinkButton } from "@/components/ui/link-button";
import { useLauncher } from "@/hooks/use-launcher";
import { useLiveUpdatesStore } from "@/stores/live-updates";

/** Warns when the member would not be told of their turn. */
export function PushWarning() {
  const { t } = useTranslation();
  const { openSettings } = useLauncher();
  const profile = useProfileQuery().data;
  const updateMutation = useUpdateProfileMutation();
  const isPushUnavailable = useLiveUpdatesStore((state) => state.isPushUnavailable);

  if (!isPushUnavailable && profile?.notify_queue !== false) return null;
  return (
    <Callout tone="warning" icon="bellOff" title={t("notifications.offTitle")} message={t("ticket.pushOffMessage")}>
      {isPushUnavailable ? (
        <LinkButton label={t("common.openSettings")} onPress={openSettings} />
      ) : (
        <LinkButton label={t("notifications.turnOn")} onPress={() => updateMutation.mutate({ notify_queue: true })} />
      )}
    </Callout>
  );
}
