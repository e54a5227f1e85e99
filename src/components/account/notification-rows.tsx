import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "@/api/account";
import type { ProfileRead } from "@/api/generated";
import { EmailVerificationOffer } from "@/components/account/email-verification-offer";
import { RowGroup } from "@/components/ui/card";
import { GroupHeading } from "@/components/ui/headings";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useLauncher } from "@/hooks/use-launcher";
import { useIsOffline } from "@/stores/connection";
import { useLiveUpdatesStore } from "@/stores/live-updates";

const SETTINGS = [
  { name: "notify_queue", icon: "queue" },
  { name: "notify_reservation", icon: "bell" },
] as const;

export function NotificationRows({ profile }: { profile: ProfileRead }) {
  const { t } = useTranslation();
  const { openSettings } = useLauncher();
  const isOffline = useIsOffline();
  const isPushUnavailable = useLiveUpdatesStore((state) => state.isPushUnavailable);
  const updateMutation = useUpdateProfileMutation();
  const shownProfile = { ...profile, ...(updateMutation.isPending && updateMutation.variables) };
  const isStaff = profile.role === "staff";
  // Staff get no ticket notifications.
  const settings = SETTINGS.filter(({ name }) => !isStaff || name !== "notify_queue");

  return (
    <>
      <GroupHeading title={t("notifications.title")} />
      <RowGroup>
        {settings.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`notifications.${name}.title`)}
            subtitle={t(isStaff ? "notifications.staffHint" : `notifications.${name}.hint`)}
            value={shownProfile[name]}
            isDisabled={isOffline}
            onChange={(value) => updateMutation.mutate({ [name]: value })}
          />
        ))}
        {isPushUnavailable && (
          <ListRow
            icon="bellOff"
            title={t("notifications.offTitle")}
            titleColor="warning"
            subtitle={t("common.openSettings")}
            onPress={openSettings}
          />
        )}
      </RowGroup>
      <EmailVerificationOffer />
    </>
  );
}
