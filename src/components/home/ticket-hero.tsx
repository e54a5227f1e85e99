import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TicketRead } from "@/api/generated";
import { AnimatedValue } from "@/components/ui/animated-value";
import { HeroCard } from "@/components/ui/hero-card";
import { HeroProgress } from "@/components/ui/hero-progress";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { CATEGORY_TRAITS } from "@/constants/categories";
import { useOpenVisit } from "@/hooks/use-open-visit";
import { useWaitFormat } from "@/hooks/use-wait-format";
import { formatTime } from "@/lib/japan-time";
import { joinDetails } from "@/lib/strings";
import { listTicketSteps } from "@/lib/tickets";

type TicketHeroProps = { ticket: TicketRead; fetchedAt: number };

function WaitSummary({ ticket, fetchedAt }: TicketHeroProps) {
  const { t } = useTranslation();
  const { turnTime } = useWaitFormat(ticket.estimated_wait_minutes, fetchedAt);
  // Japanese has words on both sides of the number.
  const prefix = t("ticket.aheadPrefix");

  return (
    <>
      <View className="flex-row flex-wrap items-end gap-x-1.5">
        {prefix ? (
          <Text variant="section" color="on-primary" className="pb-2">
            {prefix}
          </Text>
        ) : null}
        <AnimatedValue variant="display" color="on-primary" value={ticket.people_ahead} />
        <Text variant="section" color="on-primary" className="pb-2">
          {t("ticket.aheadSuffix")}
        </Text>
      </View>
      <Text variant="label" color="on-primary">
        {ticket.people_ahead === 0
          ? t("ticket.youAreNext")
          : t("ticket.waitSummary", { minutes: ticket.estimated_wait_minutes, time: turnTime })}
      </Text>
    </>
  );
}

export function TicketHero({ ticket, fetchedAt }: TicketHeroProps) {
  const { t } = useTranslation();
  const openVisit = useOpenVisit();
  const { arrival_deadline: arrivalDeadline, facility } = ticket;

  const reachedStepCount = listTicketSteps(ticket).filter((step) => step.reachedAt).length;

  return (
    <Touchable onPress={() => openVisit("ticket", ticket.id)}>
      <HeroCard
        tone={arrivalDeadline ? "alert" : "primary"}
        illustration={arrivalDeadline ? "bell" : CATEGORY_TRAITS[facility.category].illustration}
        footer={<HeroProgress reachedStepCount={reachedStepCount} />}
      >
        <Text variant="detail" weight="bold" color="on-primary" numberOfLines={2}>
          {joinDetails(t("ticket.number", { number: ticket.number }), facility.name)}
        </Text>
        {arrivalDeadline ? (
          <>
            <Text variant="headline" color="on-primary" className="my-2">
              {t("ticket.phases.called.title")}
            </Text>
            <Text variant="label" color="on-primary">
              {t("ticket.phases.called.message", { time: formatTime(arrivalDeadline) })}
            </Text>
          </>
        ) : (
          <WaitSummary ticket={ticket} fetchedAt={fetchedAt} />
        )}
      </HeroCard>
    </Touchable>
  );
}
