import type { PropsWithChildren } from "react";

import { AdaptiveRow } from "@/components/ui/adaptive-row";
import { LinkButton, type LinkButtonProps } from "@/components/ui/link-button";
import { Text } from "@/components/ui/text";

/** The large title of a tab screen. children appear at its right. */
export function TabHeading({ title, overline, children }: PropsWithChildren<{ title: string; overline?: string }>) {
  return (
    <AdaptiveRow className="min-h-11 items-center pt-2" trailing={children}>
      {overline !== undefined && (
        <Text variant="detail" color="muted" numberOfLines={1}>
          {overline}
        </Text>
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
    </AdaptiveRow>
  );
}

type HeadingProps = { title: string; action?: LinkButtonProps };

export function SectionHeading({ title, action }: HeadingProps) {
  return (
    <AdaptiveRow className="-mb-1 min-h-8 items-center" trailing={action && <LinkButton {...action} />}>
      <Text variant="section" role="heading">
        {title}
      </Text>
    </AdaptiveRow>
  );
}

export function GroupHeading({ title, action }: HeadingProps) {
  return (
    <AdaptiveRow className="-mb-0.5 mt-1 items-center" trailing={action && <LinkButton {...action} />}>
      <Text variant="detail" weight="medium" color="muted" role="heading">
        {title}
      </Text>
    </AdaptiveRow>
  );
}
