import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import type { SignInReason } from "@/navigation/types";
import { getAccessToken } from "@/stores/session";

/** Returns a function that runs an action at once for a member, and after sign-in for a guest. */
export function useMemberAction(reason: SignInReason) {
  const navigation = useNavigation();
  const deferredActionRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      if (getAccessToken()) deferredActionRef.current?.();
      deferredActionRef.current = null;
    }, []),
  );

  return (action: () => void) => {
    if (getAccessToken()) return action();
    deferredActionRef.current = action;
    navigation.navigate("SignIn", { reason });
  };
}
