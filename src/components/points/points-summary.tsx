import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useProfileQuery } from "@/api/account";
import { AnimatedValue } from "@/components/ui/animated-value";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";
import { formatNumber } from "@/lib/numbers";

export function PointsSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfileQuery().data;

  return (
    <>
      <HeroCard illustration="coin">
        <Text variant="label" weight="bold" color="on-primary">
          {t("points.balance")}
        </Text>
        <View className="flex-row items-end gap-1.5">
          <AnimatedValue
            variant="display"
            color="on-primary"
            value={profile ? formatNumber(profile.points_balance) : "–"}
          />
          <Text variant="section" color="on-primary" className="pb-2">
            {t("points.unit")}
          </Text>
        </View>
        <Button
          variant="onHero"
          size="small"
          className="mt-1"
          label={t("points.spend")}
          onPress={() => navigation.navigate("Coupons")}
        />
      </HeroCard>
      <View className="flex-row gap-3">
        {(["visit", "rating"] as const).map((reason) => (
          <Card key={reason} accessible className="flex-1 px-4 py-3">
            <Text variant="section">{t(`points.rules.${reason}.amount`)}</Text>
            <Text variant="detail" color="muted">
              {t(`points.rules.${reason}.label`)}
            </Text>
          </Card>
        ))}
      </View>
    </>
  );
}
