import { useTranslation } from "react-i18next";

import { useProfileQuery } from "@/api/account";
import { PointsChip } from "@/components/points/points-chip";
import { TabHeading } from "@/components/ui/headings";
import { getDayPeriod } from "@/lib/japan-time";
import { useServerTime } from "@/stores/clock";

export function HomeHeading() {
  const { t } = useTranslation();
  const profile = useProfileQuery().data;
  const greeting = t(`home.greeting.${getDayPeriod(useServerTime())}`);

  return (
    <TabHeading
      title={t("common.appName")}
      overline={profile ? t("home.namedGreeting", { greeting, name: profile.display_name }) : greeting}
    >
      {profile && <PointsChip balance={profile.points_balance} />}
    </TabHeading>
  );
}
