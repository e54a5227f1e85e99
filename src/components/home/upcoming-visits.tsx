import { useTranslation } from "react-i18next";

import type { Visit } from "@/api/history";
import { TicketHero } from "@/components/home/ticket-hero";
import { UpcomingVisitCard } from "@/components/home/upcoming-visit-card";
import { WelcomeHero } from "@/components/home/welcome-hero";
import { LinkButton } from "@/components/ui/link-button";
import { useOpenTab } from "@/hooks/use-open-tab";

const MAX_CARD_COUNT = 3;

export function UpcomingVisits({ visits, fetchedAt }: { visits: Visit[]; fetchedAt: number }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const tickets = visits.filter((visit) => visit.kind === "ticket");
  const otherVisits = visits.filter((visit) => visit.kind !== "ticket");
  const hiddenCount = otherVisits.length - MAX_CARD_COUNT;

  if (visits.length === 0) return <WelcomeHero />;
  return (
    <>
      {tickets.map((ticket) => (
        <TicketHero key={ticket.id} ticket={ticket} fetchedAt={fetchedAt} />
      ))}
      {otherVisits.slice(0, MAX_CARD_COUNT).map((visit) => (
        <UpcomingVisitCard key={visit.id} visit={visit} />
      ))}
      {hiddenCount > 0 && (
        <LinkButton
          className="-my-1 self-center"
          label={t("home.moreUpcoming", { count: hiddenCount })}
          onPress={() => openTab("History")}
        />
      )}
    </>
  );
}
