import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ReservationRead } from "@/api/generated";
import { useReservationQuery } from "@/api/reservations";
import { CallButton } from "@/components/facility/call-button";
import { AddToCalendarButton } from "@/components/reservation/add-to-calendar-button";
import { CancelWindowNotice } from "@/components/reservation/cancel-window-notice";
import { ReservationChangeButtons } from "@/components/reservation/reservation-actions";
import { ReservationReceipt } from "@/components/reservation/reservation-receipt";
import { ActionBar } from "@/components/ui/action-bar";
import { Button, ButtonRow } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Illustration } from "@/components/ui/illustration";
import { QueryScreen } from "@/components/ui/query-screen";
import { StaleDataBanner } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroDetailSkeleton } from "@/components/ui/skeleton-layouts";
import { Text } from "@/components/ui/text";
import { PointsNotice } from "@/components/visit/points-notice";
import { useOpenTab } from "@/hooks/use-open-tab";
import { usePushPrompt } from "@/hooks/use-push-registration";
import type { ScreenProps } from "@/navigation/types";

function Confirmation({ reservation, children }: PropsWithChildren<{ reservation: ReservationRead }>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isPending = reservation.status === "pending";

  const footer = (
    <ActionBar>
      <ButtonRow>
        <AddToCalendarButton reservation={reservation} />
        <Button className="grow-[6]" label={t("common.done")} onPress={() => openTab("History")} />
      </ButtonRow>
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      <View className="items-center gap-1 pb-1 pt-6">
        <Illustration name={isPending ? "envelope" : "celebration"} size={84} />
        <Text variant="title" role="heading" className="mt-1 text-center" maxFontSizeMultiplier={1.2}>
          {t(isPending ? "reservation.requestedTitle" : "reservation.confirmedTitle")}
        </Text>
        <Text color="muted" className="text-center">
          {t(isPending ? "reservation.requestedMessage" : "reservation.confirmedMessage")}
        </Text>
        <View className="absolute right-0 top-1">
          <IconButton icon="close" label={t("common.close")} onPress={() => openTab("History")} />
        </View>
      </View>
      {children}
      <ReservationReceipt reservation={reservation} showsStartTime />
      <PointsNotice visit={reservation} />
      {reservation.can_cancel && <ReservationChangeButtons reservation={reservation} size="small" />}
      <CancelWindowNotice reservation={reservation} />
      {!reservation.can_cancel && reservation.facility.phone && <CallButton phone={reservation.facility.phone} />}
    </Screen>
  );
}

export function ReservationConfirmationScreen({
  navigation,
  route: { params },
}: ScreenProps<"ReservationConfirmation">) {
  const reservationQuery = useReservationQuery(params.reservationId);
  usePushPrompt(reservationQuery.data?.is_upcoming);
  const hasEnded = reservationQuery.data?.is_upcoming === false;

  useEffect(() => {
    if (hasEnded) navigation.replace("Reservation", params);
  }, [hasEnded, navigation, params]);

  return (
    <QueryScreen query={reservationQuery} skeleton={<HeroDetailSkeleton rowCount={4} />}>
      {(reservation) => (
        <Confirmation reservation={reservation}>
          <StaleDataBanner query={reservationQuery} />
        </Confirmation>
      )}
    </QueryScreen>
  );
}
