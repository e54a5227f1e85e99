import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";

type FieldFrameProps = PropsWithChildren<{ label: string; hint?: string; errorText?: string }>;

/** The label above a form control, and its error or hint below. */
export function FieldFrame({ label, hint, errorText, children }: FieldFrameProps) {
  const footnote = errorText ?? hint;

  return (
    <View className="gap-1.5">
      <Text variant="detail" weight="medium">
        {label}
      </Text>
      {children}
      {footnote ? (
        <Text variant="detail" color={errorText ? "danger" : "muted"} role={errorText ? "alert" : undefined}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
