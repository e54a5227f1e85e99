import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { Text } from "@/components/ui/text";
import { CONTENT_GAP } from "@/constants/theme";
import { useBottomMargin } from "@/hooks/use-bottom-inset";
import { useIsOffline } from "@/hooks/use-is-offline";

type ActionBarProps = PropsWithChildren<{
  /** While the phone is offline, says why the bar's buttons are disabled. */
  requiresConnection?: boolean;
}>;

/** A screen's main actions, fixed above the home bar or the keyboard. */
export function ActionBar({ requiresConnection = false, children }: ActionBarProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomMargin();

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - CONTENT_GAP }}>
      <View className="gap-2 border-t border-border bg-card px-5 pt-3" style={{ paddingBottom }}>
        {requiresConnection && isOffline && (
          <Text variant="detail" color="muted" className="text-center">
            {t("states.needsConnection")}
          </Text>
        )}
        {children}
      </View>
    </KeyboardStickyView>
  );
}
