import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { FontScaleLimit, Text } from "@/components/ui/text";

export function BackButton({ isModal = false }: { isModal?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? "close" : "back"}
      label={t(isModal ? "common.close" : "common.back")}
      onPress={navigation.goBack}
    />
  );
}

export function TopBar({ title, trailing }: { title?: string; trailing?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <BackButton />
      <FontScaleLimit>
        <Text variant="cardTitle" role="heading" aria-hidden={!title} numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
      </FontScaleLimit>
      <View className="w-11">{trailing}</View>
    </View>
  );
}
