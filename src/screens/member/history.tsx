import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { VisitKind } from "@/api/generated";
import { useHistoryQuery, type Visit } from "@/api/history";
import { Chip } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { TabHeading } from "@/components/ui/headings";
import { QueryList } from "@/components/ui/query-list";
import { Screen, ScreenFrame } from "@/components/ui/screen";
import { ScrollRow } from "@/components/ui/scroll-row";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { HistoryCard } from "@/components/visit/history-card";
import { useDateFormat } from "@/hooks/use-date-format";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { getJapanDate } from "@/lib/japan-time";
import { getVisitTime } from "@/lib/visits";
import { useIsSignedIn } from "@/stores/session";

const KIND_FILTERS = [null, "reservation", "ticket", "order"] as const;

function MemberHistory() {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const openTab = useOpenTab();
  const [kind, setKind] = useState<VisitKind | null>(null);
  const historyQuery = useHistoryQuery(kind);
  useRefetchOnFocus("history");

  function getGroupTitle(visit: Visit): string {
    return visit.is_upcoming ? t("history.upcoming") : formatRelativeDate(getJapanDate(getVisitTime(visit)), "long");
  }

  const header = (
    <ScrollRow>
      {KIND_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(filter ? `history.kinds.${filter}` : "common.all")}
          isSelected={filter === kind}
          onPress={() => setKind(filter)}
        />
      ))}
    </ScrollRow>
  );

  return (
    <ScreenFrame>
      <QueryList
        query={historyQuery}
        title={<TabHeading title={t("tabs.history")} />}
        header={header}
        getGroupTitle={getGroupTitle}
        renderItem={(visit) => <HistoryCard visit={visit} />}
        skeleton={<ListSkeleton hasHeading />}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
            action={{ label: t("common.findNearby"), onPress: () => openTab("Search") }}
          />
        }
      />
    </ScreenFrame>
  );
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useIsSignedIn()) return <MemberHistory />;
  return (
    <Screen>
      <TabHeading title={t("tabs.history")} />
      <EmptyState
        illustration="calendar"
        title={t("history.guestTitle")}
        message={t("history.guestMessage")}
        action={{ label: t("auth.signIn"), onPress: () => navigation.navigate("SignIn") }}
      />
    </Screen>
  );
}
