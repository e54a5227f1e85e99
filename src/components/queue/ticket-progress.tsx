import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TicketRead } from "@/api/generated";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { formatTime } from "@/lib/japan-time";
import { joinClasses } from "@/lib/strings";
import { getTicketPhase, listTicketSteps } from "@/lib/tickets";

export function TicketProgress({ ticket }: { ticket: TicketRead }) {
  const { t } = useTranslation();
  const steps = listTicketSteps(ticket);
  // Until the turn approaches, the first step says where to wait instead of when it began.
  const isWaitingRemotely = getTicketPhase(ticket) === "waiting";

  return (
    <Card className="px-4 pb-1 pt-4">
      {steps.map(({ name, reachedAt }, index) => (
        <View key={name} accessible className="flex-row gap-3">
          <View className="items-center">
            <View
              className={joinClasses(
                "h-[26px] w-[26px] items-center justify-center rounded-full",
                reachedAt ? "bg-primary" : "bg-secondary",
              )}
            >
              {reachedAt !== null && <Icon name="check" size={15} color="on-primary" />}
            </View>
            {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-border" />}
          </View>
          <View className="flex-1 pb-3">
            <Text weight="bold">{t(`ticket.steps.${name}.title`)}</Text>
            <Text variant="detail" color="muted">
              {reachedAt && !isWaitingRemotely ? formatTime(reachedAt) : t(`ticket.steps.${name}.hint`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
