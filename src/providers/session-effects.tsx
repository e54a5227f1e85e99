import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { saveLanguage, useProfileQuery } from "@/api/account";
import { EventSocket } from "@/api/event-socket";
import { useLanguage } from "@/hooks/use-language";
import { useLiveEvents } from "@/hooks/use-live-events";
import { useNotificationTaps } from "@/hooks/use-notification-taps";
import { usePushRegistration } from "@/hooks/use-push-registration";
import { useTurnEstimates } from "@/hooks/use-turn-estimates";
import { useGateways } from "@/providers/gateways";
import { useIsSignedIn, useSessionStore } from "@/stores/session";

/** Notifications and emails use the profile's language, which follows the app's. */
function useLanguageSync() {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const profileLanguage = useProfileQuery().data?.language;

  useEffect(() => {
    if (profileLanguage && profileLanguage !== language) void saveLanguage(queryClient, language);
  }, [language, profileLanguage, queryClient]);
}

function SignedInEffects({ eventSocket }: { eventSocket: EventSocket }) {
  useLiveEvents(eventSocket);
  usePushRegistration(eventSocket);
  useTurnEstimates();
  useNotificationTaps();
  useLanguageSync();
  return null;
}

function SignedOutEffects() {
  const navigation = useNavigation();
  const { localNotifications } = useGateways();
  const hasExpired = useSessionStore((state) => state.hasExpired);

  useEffect(() => {
    void localNotifications.replaceScheduled([]);
    void localNotifications.dismissAll();
  }, [localNotifications]);

  useEffect(() => {
    if (hasExpired) navigation.navigate("SignIn", { reason: "expired" });
  }, [hasExpired, navigation]);

  return null;
}

/** Work that follows the session rather than any screen. It navigates, so the navigator must be ready. */
export function SessionEffects({ eventSocket }: { eventSocket: EventSocket }) {
  return useIsSignedIn() ? <SignedInEffects eventSocket={eventSocket} /> : <SignedOutEffects />;
}
