import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { OrderRead, OrderStatus } from "@/api/generated";
import { useCancelOrderMutation, useOrderQuery } from "@/api/orders";
import { CallButton } from "@/components/facility/call-button";
import { OrderLines } from "@/components/takeout/order-lines";
import { Divider } from "@/components/ui/card";
import { HeroCard } from "@/components/ui/hero-card";
import { HeroFigure } from "@/components/ui/hero-figure";
import { HeroProgress } from "@/components/ui/hero-progress";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroDetailSkeleton } from "@/components/ui/skeleton-layouts";
import { TopBar } from "@/components/ui/top-bar";
import { CancelVisitButton } from "@/components/visit/cancel-visit-button";
import { hasPastVisitActions, PastVisitActionBar } from "@/components/visit/past-visit-actions";
import { PointsNotice } from "@/components/visit/points-notice";
import { VisitReceipt } from "@/components/visit/visit-receipt";
import type { IllustrationName } from "@/constants/illustrations";
import type { HeroTone } from "@/constants/theme";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePushPrompt } from "@/hooks/use-push-registration";
import { formatTime, getJapanDate } from "@/lib/japan-time";
import { joinDetails } from "@/lib/strings";
import type { ScreenProps } from "@/navigation/types";

const STATUS_APPEARANCES: Record<
  OrderStatus,
  { tone: HeroTone; illustration: IllustrationName; reachedStepCount: number }
> = {
  placed: { tone: "primary", illustration: "takeout", reachedStepCount: 1 },
  ready: { tone: "alert", illustration: "bell", reachedStepCount: 2 },
  picked_up: { tone: "inactive", illustration: "bags", reachedStepCount: 3 },
  cancelled: { tone: "inactive", illustration: "takeout", reachedStepCount: 0 },
};

function OrderHero({ order: { status, pickup_at } }: { order: OrderRead }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useDateFormat();
  const { tone, illustration, reachedStepCount } = STATUS_APPEARANCES[status];

  return (
    <HeroCard
      tone={tone}
      illustration={illustration}
      footer={reachedStepCount > 0 && <HeroProgress reachedStepCount={reachedStepCount} />}
    >
      <HeroFigure
        label={joinDetails(t("takeout.pickupTime"), formatRelativeDate(getJapanDate(pickup_at)))}
        value={formatTime(pickup_at)}
        caption={t(`order.captions.${status}`)}
      />
    </HeroCard>
  );
}

export function OrderScreen({ route: { params } }: ScreenProps<"Order">) {
  const { t } = useTranslation();
  const orderQuery = useOrderQuery(params.orderId);
  const cancelMutation = useCancelOrderMutation(params.orderId);
  usePushPrompt(orderQuery.data?.is_upcoming);

  return (
    <Screen
      header={<TopBar title={t("order.title")} />}
      footer={orderQuery.data && hasPastVisitActions(orderQuery.data) && <PastVisitActionBar visit={orderQuery.data} />}
      onRefresh={orderQuery.refetch}
    >
      <QueryView query={orderQuery} skeleton={<HeroDetailSkeleton rowCount={4} />}>
        {(order) => (
          <>
            <OrderHero order={order} />
            <VisitReceipt visit={order} codeLabel={t("order.code")}>
              <View className="py-3">
                <OrderLines order={order} />
              </View>
              <Divider />
            </VisitReceipt>
            <PointsNotice visit={order} />
            {order.status !== "picked_up" && order.facility.phone ? (
              <CallButton variant="secondary" phone={order.facility.phone} />
            ) : null}
            {order.can_cancel && <CancelVisitButton visit={order} mutation={cancelMutation} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
