import type { PropsWithChildren } from "react";
import { View } from "react-native";

import {
  Skeleton,
  SkeletonBlock,
  SkeletonCard,
  SkeletonGroupHeading,
  SkeletonRowGroup,
} from "@/components/ui/skeleton";

type ListSkeletonProps = PropsWithChildren<{ rowCount?: number; hasHeading?: boolean }>;

/** Repeats children, which are one item of the list. */
export function ListSkeleton({ rowCount = 5, hasHeading = false, children = <SkeletonCard /> }: ListSkeletonProps) {
  return (
    <Skeleton>
      {hasHeading && <SkeletonGroupHeading />}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index}>{children}</View>
      ))}
    </Skeleton>
  );
}

type HeroListSkeletonProps = PropsWithChildren<{ heroClass?: string; rowCount?: number }>;

/** A hero card above a list of cards. children appear between them. */
export function HeroListSkeleton({ heroClass = "h-40", rowCount = 4, children }: HeroListSkeletonProps) {
  return (
    <Skeleton>
      <SkeletonBlock radius="hero" className={heroClass} />
      {children}
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </Skeleton>
  );
}

/** A hero card above one card of rows. */
export function HeroDetailSkeleton({ heroClass = "h-36", rowCount }: { heroClass?: string; rowCount: number }) {
  return (
    <Skeleton>
      <SkeletonBlock radius="hero" className={heroClass} />
      <SkeletonRowGroup rowCount={rowCount} />
    </Skeleton>
  );
}

/** children appear above the fields. */
export function FormSkeleton({ fieldCount, children }: PropsWithChildren<{ fieldCount: number }>) {
  return (
    <Skeleton>
      {children}
      {Array.from({ length: fieldCount }, (_, index) => (
        <View key={index} className="gap-2 pt-1">
          <SkeletonBlock className="h-3 w-24" />
          <SkeletonBlock className="h-[52px]" />
        </View>
      ))}
    </Skeleton>
  );
}
