import { LegendList } from "@legendapp/list/react-native";
import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { GroupHeading } from "@/components/ui/headings";
import { QueryFallback, type QueryState, StaleDataBanner } from "@/components/ui/query-view";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { joinClasses } from "@/lib/strings";
import { usePalette } from "@/providers/theme";

type Paging = Pick<
  UseInfiniteQueryResult,
  "hasNextPage" | "isFetchingNextPage" | "fetchNextPage" | "isPlaceholderData"
>;

type QueryListProps<Item> = {
  query: QueryState<Item[]> & Partial<Paging>;
  renderItem: (item: Item) => ReactElement;
  /** A heading appears above each item whose group title differs from the previous item's. */
  getGroupTitle?: (item: Item) => string;
  GroupTitle?: ComponentType<{ title: string }>;
  /** The title of a tab screen. The stale data banner appears between it and header. */
  title?: ReactNode;
  header?: ReactNode;
  skeleton: ReactNode;
  emptyState: ReactNode;
};

/** A virtualized list with a query's states, pull to refresh and, for an infinite query, paging. */
export function QueryList<Item extends { id: string }>({
  query,
  renderItem,
  getGroupTitle,
  GroupTitle = GroupHeading,
  title,
  header,
  skeleton,
  emptyState,
}: QueryListProps<Item>) {
  const palette = usePalette();
  const paddingBottom = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  const groupTitles = getGroupTitle && query.data?.map(getGroupTitle);
  const rows = (query.data ?? []).map((item, index) => ({
    item,
    isOutdated: query.isPlaceholderData,
    heading: groupTitles?.[index] === groupTitles?.[index - 1] ? undefined : groupTitles?.[index],
  }));

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  return (
    <LegendList
      testID="query-list"
      data={rows}
      extraData={renderItem}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item: { item, heading, isOutdated } }) => (
        <View className={joinClasses("gap-3 px-5 pb-3", isOutdated ? "opacity-40" : "opacity-100")}>
          {heading ? <GroupTitle title={heading} /> : null}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 px-5 pt-2">
          {title}
          <StaleDataBanner query={query} />
          {header}
          {query.data === undefined && <QueryFallback query={query} skeleton={skeleton} />}
          {query.data?.length === 0 && emptyState}
          {/* Adds the gap above the first row only when the header has content. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <View className="pt-2" style={{ paddingBottom }}>
          {query.isFetchingNextPage && <ActivityIndicator color={palette.muted} className="pb-4" />}
        </View>
      }
      onEndReached={loadNextPage}
      estimatedItemSize={100}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      style={{ flex: 1 }}
      {...refreshProps}
    />
  );
}
