import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { showSuccessToast } from "@/lib/toast";

/** Closes the screen from an effect, so that its DiscardGuard has already stopped guarding. */
export function useCloseOnSuccess(isSuccess: boolean, message: string) {
  const navigation = useNavigation();

  const closeScreen = useEffectEvent(() => {
    showSuccessToast(message);
    navigation.goBack();
  });

  useEffect(() => {
    if (isSuccess) closeScreen();
  }, [isSuccess]);
}
