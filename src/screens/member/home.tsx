import { useQueryClient } from "@tanstack/react-query";

import { useUpcomingVisitsQuery } from "@/api/history";
import { invalidateResources } from "@/api/resources";
import { CategoryGrid } from "@/components/home/category-grid";
import { CouponStrip } from "@/components/home/coupon-strip";
import { FavoritesStrip } from "@/components/home/favorites-strip";
import { HomeHeading } from "@/components/home/home-heading";
import { UpcomingVisits } from "@/components/home/upcoming-visits";
import { WelcomeHero } from "@/components/home/welcome-hero";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { HeroListSkeleton } from "@/components/ui/skeleton-layouts";
import { usePositionUpdates } from "@/hooks/use-position-updates";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { useIsSignedIn } from "@/stores/session";

export function HomeScreen() {
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const upcomingVisitsQuery = useUpcomingVisitsQuery();
  usePositionUpdates({ canPrompt: false });
  useRefetchOnFocus("history");

  return (
    <Screen onRefresh={() => invalidateResources(queryClient, ["coupons", "favorites", "history", "profile"])}>
      <HomeHeading />
      {isSignedIn ? (
        <QueryView query={upcomingVisitsQuery} skeleton={<HeroListSkeleton rowCount={0} />}>
          {(visits) => <UpcomingVisits visits={visits} fetchedAt={upcomingVisitsQuery.dataUpdatedAt} />}
        </QueryView>
      ) : (
        <WelcomeHero />
      )}
      <CategoryGrid />
      <FavoritesStrip />
      <CouponStrip />
    </Screen>
  );
}
