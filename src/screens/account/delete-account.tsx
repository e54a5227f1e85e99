import { useTranslation } from "react-i18next";

import { useDeleteAccountMutation, useProfileQuery } from "@/api/account";
import { useUpcomingVisitsQuery } from "@/api/history";
import { ActionBar } from "@/components/ui/action-bar";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { EmptyState } from "@/components/ui/empty-state";
import { GroupHeading } from "@/components/ui/headings";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { ListSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { HistoryCard } from "@/components/visit/history-card";
import { formatNumber } from "@/lib/numbers";
import { useIsStaff } from "@/stores/session";

function VisitsToCancel() {
  const { t } = useTranslation();

  return (
    <QueryView query={useUpcomingVisitsQuery()} skeleton={<ListSkeleton rowCount={2} />}>
      {(visits) => (
        <>
          <GroupHeading title={t(visits.length > 0 ? "deletion.willCancel" : "deletion.nothingToCancel")} />
          {visits.map((visit) => (
            <HistoryCard key={visit.id} visit={visit} />
          ))}
        </>
      )}
    </QueryView>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const pointsBalance = useProfileQuery().data?.points_balance ?? 0;
  const deleteMutation = useDeleteAccountMutation();

  const footer = (
    <ActionBar requiresConnection>
      <ConfirmButton
        variant="danger"
        label={t("deletion.title")}
        requiresConnection
        sheet={{
          title: t("deletion.confirmTitle"),
          message: t("common.irreversible"),
          confirmButton: {
            label: t("deletion.confirm"),
            isBusy: deleteMutation.isPending,
            onPress: deleteMutation.mutate,
          },
          dismissLabel: t("deletion.keep"),
        }}
      />
    </ActionBar>
  );

  return (
    <Screen header={<TopBar title={t("deletion.title")} />} footer={footer}>
      <EmptyState
        illustration="wave"
        title={t("deletion.heading")}
        message={
          isStaff ? t("deletion.staffMessage") : t("deletion.memberMessage", { points: formatNumber(pointsBalance) })
        }
      />
      {!isStaff && <VisitsToCancel />}
    </Screen>
  );
}
