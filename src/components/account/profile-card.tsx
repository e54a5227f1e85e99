import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ProfileRead } from "@/api/generated";
import { Avatar } from "@/components/account/avatar";
import { Card, PressableCard } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Skeleton, SkeletonBlock, SkeletonText } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";

export function ProfileCard({ profile }: { profile: ProfileRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PressableCard
      aria-label={`${t("account.editProfile")}: ${profile.display_name}`}
      className="flex-row items-center gap-3.5 p-4"
      onPress={() => navigation.navigate("EditProfile")}
    >
      <Avatar displayName={profile.display_name} />
      <View className="flex-1">
        <Text variant="section" numberOfLines={2}>
          {profile.display_name}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {profile.email}
        </Text>
      </View>
      <Icon name="edit" size={18} color="muted" />
    </PressableCard>
  );
}

export function ProfileCardSkeleton() {
  return (
    <Skeleton>
      <Card className="flex-row items-center gap-3.5 p-4">
        <SkeletonBlock radius="full" className="h-14 w-14" />
        <SkeletonText />
      </Card>
    </Skeleton>
  );
}
