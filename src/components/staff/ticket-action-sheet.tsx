import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffTicketRead } from "@/api/generated";
import { useTicketActionMutation } from "@/api/staff-queue";
import { ContactDetails } from "@/components/staff/contact-details";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Sheet } from "@/components/ui/sheet";
import { usePartyTitle } from "@/hooks/use-party-title";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { joinDetails } from "@/lib/strings";

export function TicketActionSheet({ ticket, onClose }: { ticket: StaffTicketRead; onClose: () => void }) {
  const { t } = useTranslation();
  const formatPartyTitle = usePartyTitle();
  const actionMutation = useTicketActionMutation(ticket.id);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const title = joinDetails(t("ticket.number", { number: ticket.number }), formatPartyTitle(ticket));

  if (isConfirmingCancel) {
    return (
      <ConfirmSheet
        title={t("ticket.cancelTitle")}
        message={title}
        confirmButton={{ label: t("ticket.cancelConfirm"), ...buildActionButtonProps(actionMutation, "cancel") }}
        dismissLabel={t("ticket.keep")}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ContactDetails visit={ticket} />
      <View className="mt-1 gap-2">
        {ticket.status === "waiting" && (
          <Button icon="call" label={t("staffQueue.callNow")} {...buildActionButtonProps(actionMutation, "call")} />
        )}
        <Button
          variant={ticket.status === "waiting" ? "secondary" : "primary"}
          icon="check"
          label={t("staffQueue.seat")}
          {...buildActionButtonProps(actionMutation, "seated")}
        />
        {!ticket.finished_at && (
          <Button
            variant="dangerText"
            label={t("ticket.cancelConfirm")}
            requiresConnection
            onPress={() => setIsConfirmingCancel(true)}
          />
        )}
      </View>
    </Sheet>
  );
}
