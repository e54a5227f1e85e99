import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { HeroCard } from "@/components/ui/hero-card";
import { Text } from "@/components/ui/text";
import { useOpenTab } from "@/hooks/use-open-tab";

export function WelcomeHero() {
  const { t } = useTranslation();
  const openTab = useOpenTab();

  return (
    <HeroCard illustration="restaurant">
      <Text variant="headline" color="on-primary">
        {t("common.tagline")}
      </Text>
      <Button
        variant="onHero"
        size="small"
        className="mt-3"
        label={t("common.findNearby")}
        onPress={() => openTab("Search")}
      />
    </HeroCard>
  );
}
