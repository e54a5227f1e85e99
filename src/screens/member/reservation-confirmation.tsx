import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReservationRead } from "@/api/generated";
import { useReservationQuery } from "@/api/reservations";
import { CancelWindowNotice } from "@/components/reservation/cancel-window-notice";
import { ReservationReceipt } from "@/components/reservation/reservation-receipt";
import { ActionBar } from "@/components/ui/action-bar";
import { Button } from "@/components/ui/button";
import { Illustration } from "@/components/ui/illustration";
import { QueryScreen } from "@/components/ui/query-screen";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { BackButton } from "@/components/ui/top-bar";
import { useOpenTab } from "@/hooks/use-open-tab";
import type { ScreenProps } from "@/navigation/types";

function Confirmation({ reservation }: { reservation: ReservationRead }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isPending = reservation.status === "pending";

  const footer = (
    <ActionBar>
      <Button label={t("common.done")} onPress={() => openTab("History")} />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      <View className="items-center gap-1 pb-1 pt-6">
        <Illustration name={isPending ? "envelope" : "celebration"} size={84} />
        <Text variant="title" role="heading" className="mt-1 text-center">
          {t(isPending ? "reservation.requestedTitle" : "reservation.bookedTitle")}
        </Text>
        <Text color="muted" className="text-center">
          {t(isPending ? "reservation.requestedMessage" : "reservation.bookedMessage")}
        </Text>
        <View className="absolute right-0 top-1">
          <BackButton isModal />
        </View>
      </View>
      <ReservationReceipt reservation={reservation} showsStartTime />
      <CancelWindowNotice reservation={reservation} />
    </Screen>
  );
}

export function ReservationConfirmationScreen({ route }: ScreenProps<"ReservationConfirmation">) {
  const reservationQuery = useReservationQuery(route.params.reservationId);
  return (
    <QueryScreen query={reservationQuery}>{(reservation) => <Confirmation reservation={reservation} />}</QueryScreen>
  );
}
