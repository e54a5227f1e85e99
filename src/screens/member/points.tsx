import { useTranslation } from "react-i18next";

import { usePointEntriesQuery } from "@/api/points";
import { PointEntryRow } from "@/components/points/point-entry-row";
import { PointsSummary } from "@/components/points/points-summary";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryList } from "@/components/ui/query-list";
import { ScreenFrame } from "@/components/ui/screen";
import { SkeletonCard } from "@/components/ui/skeleton";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenTab } from "@/hooks/use-open-tab";
import { getJapanDate } from "@/lib/japan-time";

export function PointsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const openTab = useOpenTab();
  const entriesQuery = usePointEntriesQuery();

  return (
    <ScreenFrame>
      <TopBar title={t("points.title")} />
      <QueryList
        query={entriesQuery}
        header={<PointsSummary />}
        getGroupTitle={(entry) => formatDate(getJapanDate(entry.created_at), "yearMonth")}
        renderItem={(entry) => <PointEntryRow entry={entry} />}
        skeleton={
          <ListSkeleton hasHeading>
            <SkeletonCard imageClass="h-11 w-11" />
          </ListSkeleton>
        }
        emptyState={
          <EmptyState
            illustration="star"
            title={t("points.emptyTitle")}
            message={t("points.emptyMessage")}
            action={{ label: t("common.findNearby"), onPress: () => openTab("Search") }}
          />
        }
      />
    </ScreenFrame>
  );
}
