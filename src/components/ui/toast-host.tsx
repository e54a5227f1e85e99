import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { StatusBanner } from "@/components/ui/status-banner";
import { FontScaleLimit } from "@/components/ui/text";
import { SHADOWS } from "@/constants/theme";
import { hideToast, type ToastContent } from "@/lib/toast";

// The toast appears below the top bar, so that it does not take a tap on Back.
const TOP_BAR_HEIGHT = 64;

function ToastCard({ kind, title, message, action }: ToastContent) {
  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <View className="w-full px-5">
      <Pressable accessible={false} className="rounded-card" style={SHADOWS.floating} onPress={hideToast}>
        <FontScaleLimit>
          <StatusBanner
            icon={kind === "error" ? "alert" : "success"}
            iconColor={kind === "error" ? "highlight" : "primary"}
            title={title}
            message={message}
            action={action && { label: action.label, onPress: runAction }}
          />
        </FontScaleLimit>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
  app: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const topOffset = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  return <Toast config={TOAST_CONFIG} type="app" topOffset={topOffset} />;
}
