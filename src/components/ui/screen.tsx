import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { RefreshControl, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/constants/theme";
import { useBottomInset } from "@/hooks/use-bottom-inset";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { joinClasses } from "@/lib/strings";

// Keeps a focused field and its error above the action bar, which moves up with the keyboard.
const KEYBOARD_CLEARANCE = 56;
const COVER_SCROLL_DISTANCE = 150;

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
  /** A full-width picture that starts under the status bar and scrolls with the content. header floats above it. */
  cover?: ReactNode;
  isCoverDark?: boolean;
  /** Replaces header while the cover shows. */
  coverHeader?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}>;

/** A scrolling screen between a fixed header and a fixed footer. */
export function Screen({
  header,
  footer,
  cover,
  isCoverDark = false,
  coverHeader = header,
  onRefresh,
  children,
}: ScreenProps) {
  const paddingTop = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const isFocused = useIsFocused();
  const [hasScrolledPastCover, setHasScrolledPastCover] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const showsCover = Boolean(cover) && !hasScrolledPastCover;

  return (
    <View className="flex-1 bg-background">
      {showsCover && isFocused && <StatusBar style={isCoverDark ? "light" : "dark"} />}
      <View
        className={joinClasses(
          Boolean(cover) && "absolute left-0 right-0 z-10",
          showsCover ? "bg-background/0" : "bg-background",
        )}
        style={{ paddingTop }}
      >
        {showsCover ? coverHeader : header}
      </View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} progressViewOffset={cover ? paddingTop : 0} />}
        onScroll={
          cover
            ? ({ nativeEvent }) => setHasScrolledPastCover(nativeEvent.contentOffset.y > COVER_SCROLL_DISTANCE)
            : undefined
        }
      >
        {cover}
        <View
          className={joinClasses("gap-3 bg-background px-5", cover ? "-mt-7 rounded-t-[28px] pt-5" : "pt-2")}
          style={{ paddingBottom: SCREEN_MARGIN + (footer ? 0 : bottomInset) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>{footer}</View>
    </View>
  );
}
