import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";

import type { TicketRead } from "@/api/generated";
import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { Badge } from "@/components/ui/badge";
import { HeroGradient } from "@/components/ui/hero-card";
import { Illustration } from "@/components/ui/illustration";
import { Perforation } from "@/components/ui/perforation";
import { StatRow } from "@/components/ui/stat-row";
import { Text } from "@/components/ui/text";
import type { IllustrationName } from "@/constants/illustrations";
import type { HeroTone } from "@/constants/theme";
import { useDateFormat } from "@/hooks/use-date-format";
import { usePartyFormat } from "@/hooks/use-party-format";
import { useWaitFormat } from "@/hooks/use-wait-format";
import { formatTime } from "@/lib/japan-time";
import { joinDetails } from "@/lib/strings";
import { getTicketPhase, type TicketPhase } from "@/lib/tickets";
import { useLayout } from "@/providers/layout";
import { useLiveUpdatesStore } from "@/stores/live-updates";

const PHASE_APPEARANCES = {
  waiting: { tone: "primary", illustration: undefined },
  approaching: { tone: "primary", illustration: "shoe" },
  called: { tone: "alert", illustration: "bell" },
  seated: { tone: "primary", illustration: "celebration" },
  cancelled: { tone: "inactive", illustration: "wave" },
  expired: { tone: "inactive", illustration: "hourglass" },
  no_show: { tone: "inactive", illustration: "alarmClock" },
} as const satisfies Record<TicketPhase, { tone: HeroTone; illustration?: IllustrationName }>;

const NUMBER_STYLE = { fontSize: 112, lineHeight: 124, letterSpacing: -3 };

function PhaseMessage({ ticket, phase }: { ticket: TicketRead; phase: Exclude<TicketPhase, "waiting"> }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const time = ticket.arrival_deadline ? formatTime(ticket.arrival_deadline) : "";
  const title = t(`ticket.phases.${phase}.title`);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View accessible className="flex-row items-center gap-3 px-5">
      {!isStacked && <Illustration name={PHASE_APPEARANCES[phase].illustration} size={52} />}
      <View className="flex-1">
        <Text variant="headline" color="on-primary">
          {title}
        </Text>
        <Text variant="label" color="on-primary">
          {t(`ticket.phases.${phase}.message`, { time })}
        </Text>
      </View>
    </View>
  );
}

type TicketCardProps = { ticket: TicketRead; fetchedAt: number; hasRefreshFailed: boolean };

export function TicketCard({ ticket, fetchedAt, hasRefreshFailed }: TicketCardProps) {
  const { t } = useTranslation();
  const { formatCompactDateTime } = useDateFormat();
  const formatParty = usePartyFormat(ticket.facility.category);
  const { waitStat, turnStat } = useWaitFormat(ticket.estimated_wait_minutes, fetchedAt);
  const isLive = useLiveUpdatesStore((state) => state.isSocketConnected) && ticket.is_upcoming && !hasRefreshFailed;
  const phase = getTicketPhase(ticket);

  return (
    <View className="gap-3 overflow-hidden rounded-hero py-5">
      <HeroGradient tone={PHASE_APPEARANCES[phase].tone} />
      <AdaptiveRow
        className="min-h-6 items-center px-5"
        trailing={isLive && <Badge tone="inverse" icon="live" label={t("ticket.live")} />}
      >
        <Text variant="cardTitle" color="on-primary" numberOfLines={2}>
          {ticket.facility.name}
        </Text>
      </AdaptiveRow>
      <View accessible className="items-center px-5 pt-2">
        <Text variant="label" color="on-primary">
          {t("ticket.yourNumber")}
        </Text>
        <Text variant="display" color="on-primary" className="px-2" style={NUMBER_STYLE}>
          {ticket.number}
        </Text>
        <Text variant="label" color="on-primary" className="text-center">
          {joinDetails(
            formatParty(ticket.party_size),
            t("ticket.joinedAt", { time: formatCompactDateTime(ticket.created_at) }),
          )}
        </Text>
      </View>
      <View className="-mb-1">
        <Perforation color="on-primary" />
      </View>
      {phase !== "waiting" && <PhaseMessage ticket={ticket} phase={phase} />}
      {ticket.status === "waiting" && (
        <StatRow
          color="on-primary"
          stats={[
            { value: t("ticket.aheadCount", { total: ticket.people_ahead }), label: t("ticket.ahead") },
            waitStat,
            turnStat,
          ]}
        />
      )}
    </View>
  );
}
