import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { StaffReservationRead } from "@/api/generated";
import { useReservationActionMutation } from "@/api/staff-reservations";
import { Button, ButtonRow } from "@/components/ui/button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyTitle } from "@/hooks/use-party-title";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { joinDetails } from "@/lib/strings";
import { useGuardedActions } from "@/stores/double-tap-guard";

const SECONDARY = { size: "small", variant: "secondary", className: "grow", requiresConnection: true } as const;
const PRIMARY = { size: "small", className: "grow-[3]" } as const;

export function StaffReservationActions({ reservation }: { reservation: StaffReservationRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  const formatPartyTitle = usePartyTitle();
  const actionMutation = useReservationActionMutation(reservation.id);
  const buildGuardedProps = useGuardedActions(actionMutation);

  if (!reservation.can_cancel && !reservation.can_complete) return null;
  return (
    <ButtonRow>
      {reservation.can_cancel && (
        <>
          <ConfirmButton
            {...SECONDARY}
            label={t("common.cancel")}
            sheet={{
              title: t("reservation.cancelTitle"),
              message: joinDetails(formatDateTime(reservation.starts_at), formatPartyTitle(reservation)),
              confirmButton: {
                label: t("reservation.cancelConfirm"),
                ...buildActionButtonProps(actionMutation, "cancel"),
              },
              dismissLabel: t("reservation.keep"),
            }}
          />
          <Button
            {...SECONDARY}
            label={t("staffReservations.reschedule")}
            onPress={() => navigation.navigate("StaffReschedule", { reservation })}
          />
        </>
      )}
      {reservation.can_mark_no_show && (
        <Button {...SECONDARY} label={t("staff.noShow")} {...buildGuardedProps("no-show")} />
      )}
      {reservation.can_confirm && (
        <Button {...PRIMARY} label={t("staffReservations.confirm")} {...buildGuardedProps("confirm")} />
      )}
      {reservation.can_complete && (
        <Button
          {...(reservation.can_confirm ? SECONDARY : PRIMARY)}
          label={t("staffReservations.complete")}
          {...buildGuardedProps("complete")}
        />
      )}
    </ButtonRow>
  );
}
