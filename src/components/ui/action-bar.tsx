import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";

import { Button, type ButtonProps } from "@/components/ui/button";
import { FontScaleLimit, Text } from "@/components/ui/text";
import { CONTENT_GAP } from "@/constants/theme";
import { useBottomMargin } from "@/hooks/use-bottom-inset";
import { useIsDisconnected, useIsOffline } from "@/stores/connection";

type ActionBarProps = PropsWithChildren<{
  /** Without a connection to the server, says why the bar's buttons are disabled. */
  requiresConnection?: boolean;
}>;

/** A screen's main actions, fixed above the home bar or the keyboard. */
export function ActionBar({ requiresConnection = false, children }: ActionBarProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isDisconnected = useIsDisconnected();
  const paddingBottom = useBottomMargin();

  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - CONTENT_GAP }}>
      <View className="gap-2 border-t border-border bg-card px-5 pt-3" style={{ paddingBottom }}>
        <FontScaleLimit>
          {requiresConnection && isDisconnected && (
            <Text variant="detail" color="muted" className="text-center">
              {t(isOffline ? "states.needsConnection" : "states.needsServer")}
            </Text>
          )}
          {children}
        </FontScaleLimit>
      </View>
    </KeyboardStickyView>
  );
}

/** An ActionBar with one button, which needs a connection. */
export function SingleActionBar(buttonProps: ButtonProps) {
  return (
    <ActionBar requiresConnection>
      <Button requiresConnection {...buttonProps} />
    </ActionBar>
  );
}
