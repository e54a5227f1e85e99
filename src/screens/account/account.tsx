import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useProfileQuery } from "@/api/account";
import { invalidateResources } from "@/api/resources";
import { NotificationRows } from "@/components/account/notification-rows";
import { PreferenceRows } from "@/components/account/preference-rows";
import { ProfileCard, ProfileCardSkeleton } from "@/components/account/profile-card";
import { ShortcutTiles } from "@/components/account/shortcut-tiles";
import { SignOutButton } from "@/components/account/sign-out-button";
import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { GroupHeading, TabHeading } from "@/components/ui/headings";
import { HeroCard } from "@/components/ui/hero-card";
import { ListRow } from "@/components/ui/list-row";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroupHeading, SkeletonRowGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TopBar } from "@/components/ui/top-bar";
import { APP_VERSION } from "@/constants/build-config";
import { useIsSignedIn, useIsStaff } from "@/stores/session";

function GuestHero() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeroCard
      illustration="wave"
      footer={<Button variant="onHero" label={t("auth.signIn")} onPress={() => navigation.navigate("SignIn")} />}
    >
      <Text variant="section" color="on-primary" className="mb-1">
        {t("account.guestTitle")}
      </Text>
      <Text variant="detail" color="on-primary">
        {t("auth.reasons.default.message")}
      </Text>
    </HeroCard>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  // Members have an Account tab; staff open this screen from their Facility tab.
  const isStaff = useIsStaff();
  const profileQuery = useProfileQuery();

  return (
    <Screen
      header={isStaff && <TopBar title={t("tabs.account")} />}
      onRefresh={() => invalidateResources(queryClient, ["profile"])}
    >
      {!isStaff && <TabHeading title={t("tabs.account")} />}
      {isSignedIn ? (
        <QueryView query={profileQuery} skeleton={<ProfileCardSkeleton />}>
          {(profile) => <ProfileCard profile={profile} />}
        </QueryView>
      ) : (
        <GuestHero />
      )}
      {!isStaff && <ShortcutTiles />}
      {profileQuery.data && <NotificationRows profile={profileQuery.data} />}
      {profileQuery.isLoading && (
        <Skeleton>
          <SkeletonGroupHeading />
          <SkeletonRowGroup rowCount={2} />
        </Skeleton>
      )}
      <GroupHeading title={t("account.preferences")} />
      <PreferenceRows />
      <RowGroup>
        {isSignedIn && (
          <ListRow
            icon="password"
            title={t("passwords.change")}
            onPress={() => navigation.navigate("ChangePassword")}
          />
        )}
        <ListRow
          icon="about"
          title={t("about.title")}
          subtitle={t("about.version", { version: APP_VERSION })}
          onPress={() => navigation.navigate("About")}
        />
      </RowGroup>
      {isSignedIn && <SignOutButton />}
      {isSignedIn && (
        <Button variant="dangerText" label={t("deletion.title")} onPress={() => navigation.navigate("DeleteAccount")} />
      )}
    </Screen>
  );
}
