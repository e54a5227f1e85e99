import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { LinkButton, type LinkButtonProps } from "@/components/ui/link-button";
import { Text } from "@/components/ui/text";

/** The large title of a tab screen. children appear at its right. */
export function TabHeading({ title, overline, children }: PropsWithChildren<{ title: string; overline?: string }>) {
  return (
    <View className="min-h-11 flex-row items-center gap-2 pt-2">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

type HeadingProps = { title: string; action?: LinkButtonProps };

export function SectionHeading({ title, action }: HeadingProps) {
  return (
    <View className="-mb-1 min-h-8 flex-row items-center gap-3">
      <Text variant="section" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}

export function GroupHeading({ title, action }: HeadingProps) {
  return (
    <View className="-mb-0.5 mt-1 flex-row items-center gap-3">
      <Text variant="detail" weight="medium" color="muted" role="heading" className="flex-1">
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}
