import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PressableCard } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useMemberAction } from "@/hooks/use-member-action";

const SHORTCUTS = [
  { screen: "Favorites", illustration: "heart", labelKey: "favorites.title", isPublic: false },
  { screen: "Coupons", illustration: "gift", labelKey: "coupons.title", isPublic: true },
  { screen: "Points", illustration: "coin", labelKey: "points.title", isPublic: false },
] as const;

export function ShortcutTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAsMember = useMemberAction("default");

  return (
    <View className="flex-row gap-2">
      {SHORTCUTS.map(({ screen, illustration, labelKey, isPublic }) => {
        const openScreen = () => navigation.navigate(screen);
        return (
          <PressableCard
            key={screen}
            className="flex-1 items-center gap-1.5 py-3.5"
            onPress={isPublic ? openScreen : () => runAsMember(openScreen)}
          >
            <Illustration name={illustration} size={34} />
            <Text variant="detail" weight="medium" className="text-center">
              {t(labelKey)}
            </Text>
          </PressableCard>
        );
      })}
    </View>
  );
}
