import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/ui/text";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useBottomMargin } from "@/hooks/use-bottom-inset";
import { usePalette } from "@/providers/theme";
import { registerOpenSheet } from "@/stores/sheets";

const ANIMATION_CONFIG = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.close")}
    />
  );
}

/** The default background has an English accessibility label. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={style} />;
}

function Handle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted/30" />;
}

type SheetProps = PropsWithChildren<{
  title?: string;
  /** The content handles vertical drags, so only the handle moves the sheet. */
  hasOwnGestures?: boolean;
  onClose: () => void;
}>;

/** A modal bottom sheet that is open while it is mounted. onClose must unmount it. */
export function Sheet({ title, hasOwnGestures = false, onClose, children }: SheetProps) {
  const navigation = useNavigation();
  const palette = usePalette();
  const topInset = useSafeAreaInsets().top + SCREEN_MARGIN;
  const paddingBottom = useBottomMargin();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // A tap on a notification can open another screen, and the sheet would stay above it.
  useEffect(() => navigation.addListener("blur", onClose), [navigation, onClose]);

  function handleDismiss() {
    // An unmounted sheet still slides out and reports it. By then onClose could close the sheet that replaced it.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      enableContentPanningGesture={!hasOwnGestures}
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      backgroundStyle={{ backgroundColor: palette.card, borderRadius: 28 }}
      stackBehavior="push"
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pt-1"
          style={{ paddingBottom }}
        >
          {title ? (
            <Text variant="section" role="heading">
              {title}
            </Text>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
