import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import type { IllustrationName } from "@/constants/illustrations";

type EmptyStateProps = PropsWithChildren<{
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
}>;

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps) {
  return (
    <Card className="items-center gap-2 px-5 py-6">
      <View className="mb-1 h-24 w-24 items-center justify-center rounded-full bg-primary-soft">
        <Illustration name={illustration} size={56} />
      </View>
      <Text variant="section" role="heading" className="max-w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="max-w-[280px] text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button size="small" className="mt-2" {...action} />}
      {children}
    </Card>
  );
}
