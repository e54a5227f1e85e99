import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PressableCard } from "@/components/ui/card";
import { Illustration } from "@/components/ui/illustration";
import { Text } from "@/components/ui/text";
import { useMemberAction } from "@/hooks/use-member-action";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

const SHORTCUTS = [
  { screen: "Favorites", illustration: "heart", labelKey: "favorites.title", isPublic: false },
  { screen: "Coupons", illustration: "gift", labelKey: "coupons.title", isPublic: true },
  { screen: "Points", illustration: "coin", labelKey: "points.title", isPublic: false },
] as const;

export function ShortcutTiles() {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const navigation = useNavigation();
  const runAsMember = useMemberAction("default");

  return (
    <View className={joinClasses("gap-2", isStacked ? "flex-col" : "flex-row")}>
      {SHORTCUTS.map(({ screen, illustration, labelKey, isPublic }) => {
        const openScreen = () => navigation.navigate(screen);
        return (
          <PressableCard
            key={screen}
            className={joinClasses("items-center py-3.5", isStacked ? "flex-row gap-3 px-4" : "flex-1 gap-1.5")}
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
