import { Image } from "expo-image";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import salonStorefront from "@/assets/photos/salon-storefront.webp";
import sushiStorefront from "@/assets/photos/sushi-storefront.webp";
import { HeroGradient } from "@/components/ui/hero-card";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { BackButton } from "@/components/ui/top-bar";
import { CONTENT_GAP, SHADOWS } from "@/constants/theme";

function TiltedPhoto({ source, rotate }: { source: number; rotate: string }) {
  const width = Math.min(useWindowDimensions().width * 0.37, 160);
  return (
    <View className="rounded-control bg-on-inverse p-1" style={[SHADOWS.floating, { transform: [{ rotate }] }]}>
      <Image source={source} style={{ width, height: width * 0.7, borderRadius: 12 }} />
    </View>
  );
}

export function AuthLayout({ title, message, children }: PropsWithChildren<{ title: string; message: string }>) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + CONTENT_GAP;

  const cover = (
    <View className="overflow-hidden px-5 pb-14" style={{ paddingTop }}>
      <HeroGradient />
      <View aria-hidden className="absolute -right-3 bottom-32">
        <TiltedPhoto source={sushiStorefront} rotate="8deg" />
      </View>
      <View aria-hidden className="absolute bottom-11 right-2">
        <TiltedPhoto source={salonStorefront} rotate="-6deg" />
      </View>
      <BackButton isModal />
      <Text
        variant="title"
        color="on-primary"
        className="mb-1 mt-14"
        style={{ fontSize: 36, lineHeight: 44 }}
        allowFontScaling={false}
      >
        {t("common.appName")}
      </Text>
      <Text variant="cardTitle" weight="medium" color="on-primary" maxFontSizeMultiplier={1.2}>
        {t("common.tagline")}
      </Text>
    </View>
  );

  return (
    <Screen cover={cover}>
      <View className="gap-1">
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
