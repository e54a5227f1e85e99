import type { PropsWithChildren, ReactNode } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { joinClasses } from "@/lib/strings";

// Keeps a focused field and its error above the action bar, which moves up with the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** The background and top safe area of a screen that does its own scrolling. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      {children}
    </View>
  );
}

type ScreenProps = PropsWithChildren<{
  header?: ReactNode;
  footer?: ReactNode;
  /** A full-width picture that starts under the status bar and scrolls with the content. */
  cover?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}>;

/** A scrolling screen between a fixed header and a fixed footer. */
export function Screen({ header, footer, cover, onRefresh, children }: ScreenProps) {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: cover ? 0 : topInset }}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        {cover}
        <View
          className={joinClasses("gap-3 bg-background px-5", cover ? "-mt-7 rounded-t-[28px] pt-5" : "pt-2")}
          style={{ paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer}
    </View>
  );
}
