import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { StaffReservationRead } from "@/api/generated";
import type { ChangeReview } from "@/api/reviewed-mutation";
import { Callout } from "@/components/ui/callout";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { LinkButton } from "@/components/ui/link-button";
import { Text } from "@/components/ui/text";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyTitle } from "@/hooks/use-party-title";
import { joinDetails } from "@/lib/strings";

// A longer list would push the buttons of a sheet off the screen.
const COLLAPSED_ROW_COUNT = 4;

export function AffectedReservations({ reservations }: { reservations: StaffReservationRead[] }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const formatPartyTitle = usePartyTitle();

  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReservations = isExpanded ? reservations : reservations.slice(0, COLLAPSED_ROW_COUNT);
  if (reservations.length === 0) return null;
  return (
    <Callout
      tone="warning"
      icon="alert"
      title={t("slots.affectedTitle", { count: reservations.length })}
      message={t("slots.affectedMessage")}
    >
      {visibleReservations.map((reservation) => (
        <Text key={reservation.id} variant="label" className="mt-1">
          {joinDetails(formatDateTime(reservation.starts_at), formatPartyTitle(reservation))}
        </Text>
      ))}
      {visibleReservations.length < reservations.length && (
        <LinkButton
          icon="expand"
          label={t("slots.showAllAffected", { total: reservations.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Callout>
  );
}

type ChangeReviewSheetProps = {
  review: ChangeReview;
  texts?: { title: string; message: string; confirmLabel: string };
};

export function ChangeReviewSheet({ review, texts }: ChangeReviewSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={texts?.title ?? t("slots.reviewTitle")}
      message={texts?.message ?? t("slots.reviewMessage")}
      confirmButton={{
        label: texts?.confirmLabel ?? t("slots.saveAnyway"),
        isBusy: review.isApplying,
        onPress: review.applyChange,
      }}
      dismissLabel={t("states.keepEditing")}
      onClose={review.abandonChange}
    >
      <AffectedReservations reservations={review.affectedReservations} />
    </ConfirmSheet>
  );
}
