import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { IconName } from "@/constants/icons";
import type { IllustrationName } from "@/constants/illustrations";
import { type Tone, TONES } from "@/constants/theme";
import { joinClasses } from "@/lib/strings";

type CalloutProps = PropsWithChildren<{
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  illustration?: IllustrationName;
}>;

export function Callout({ tone, message, title, icon, illustration, children }: CalloutProps) {
  const { color, backgroundClass } = TONES[tone];

  return (
    <View className={joinClasses("flex-row gap-3 rounded-card px-4 py-3.5", !title && "items-center", backgroundClass)}>
      {icon && <Icon name={icon} color={color} />}
      {illustration && <Illustration name={illustration} size={30} />}
      <View className="flex-1 items-start gap-1">
        {title ? (
          <Text weight="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="detail" color={color}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
