import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { StaffTicketRead } from "@/api/generated";
import { useTicketActionMutation } from "@/api/staff-queue";
import { AnimatedValue } from "@/components/ui/animated-value";
import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { SkeletonBlock, SkeletonGroupHeading } from "@/components/ui/skeleton";
import { HeroListSkeleton } from "@/components/ui/skeleton-layouts";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/providers/layout";
import { useGuardedActions } from "@/stores/double-tap-guard";

function CallNextButton({ ticket }: { ticket: StaffTicketRead }) {
  const { t } = useTranslation();
  const actionMutation = useTicketActionMutation(ticket.id);
  const buildGuardedProps = useGuardedActions(actionMutation);
  const actionProps = buildGuardedProps("call");
  return <Button variant="onHero" icon="call" label={t("staffQueue.callNext")} {...actionProps} />;
}

export function QueueHero({ tickets }: { tickets: StaffTicketRead[] }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const waitingTickets = tickets.filter((ticket) => ticket.status === "waiting");
  const seatedCount = tickets.filter((ticket) => ticket.status === "seated").length;
  const [nextTicket] = waitingTickets;

  if (!nextTicket) {
    return (
      <HeroCard illustration="ticket">
        <Text variant="headline" color="on-primary">
          {t("staffQueue.emptyTitle")}
        </Text>
        <Text variant="label" color="on-primary">
          {t("staffQueue.served", { total: seatedCount })}
        </Text>
      </HeroCard>
    );
  }
  return (
    <HeroCard footer={<CallNextButton ticket={nextTicket} />}>
      <View className="w-full flex-row flex-wrap items-center justify-between">
        <View accessible>
          <Text variant="detail" weight="bold" color="on-primary">
            {t("staffQueue.next")}
          </Text>
          <AnimatedValue
            variant="display"
            color="on-primary"
            style={{ fontSize: 38, lineHeight: 44 }}
            value={t("ticket.number", { number: nextTicket.number })}
          />
        </View>
        <View accessible className={isStacked ? "w-full items-start" : "items-end"}>
          <Text variant="section" color="on-primary">
            {t("queue.waitingCount", { total: waitingTickets.length })}
          </Text>
          <Text variant="detail" color="on-primary">
            {t("staffQueue.served", { total: seatedCount })}
          </Text>
        </View>
      </View>
    </HeroCard>
  );
}

export function QueueSkeleton() {
  return (
    <HeroListSkeleton heroClass="h-[166px]">
      <SkeletonBlock className="h-11" />
      <SkeletonGroupHeading />
    </HeroListSkeleton>
  );
}
