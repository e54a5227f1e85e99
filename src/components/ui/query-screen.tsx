import type { ReactNode } from "react";

import { QueryFallback, type QueryState } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";

type QueryScreenProps<Data> = {
  title?: string;
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** For a screen that needs its data before it can render at all. children renders the whole screen. */
export function QueryScreen<Data>({ title, query, skeleton, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<TopBar title={title} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
