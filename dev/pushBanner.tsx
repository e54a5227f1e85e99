import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import type { NotificationMessage } from "@/api/generated";
import type { PushGateway } from "@/gateways/types";

const VISIBLE_DURATION_MS = 6000;

const styles = StyleSheet.create({
  // It leaves the back button uncovered.
  banner: {
    position: "absolute",
    top: 8,
    left: 72,
    right: 8,
    gap: 2,
    padding: 14,
    borderRadius: 20,
    backgroundColor: "white",
    boxShadow: "0 8px 28px rgba(0, 0, 0, 0.25)",
  },
  title: { fontSize: 15, fontWeight: "700" },
});

/** Draws a push the way a phone's system banner would. */
export function PushBanner({ push, onTap }: { push: PushGateway; onTap: (message: NotificationMessage) => void }) {
  const [message, setMessage] = useState<NotificationMessage>();

  useEffect(() => push.onMessage(setMessage), [push]);
  useEffect(() => {
    const timer = setTimeout(() => setMessage(undefined), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  return (
    <Pressable
      testID="push-banner"
      role="alert"
      style={styles.banner}
      onPress={() => {
        setMessage(undefined);
        onTap(message);
      }}
    >
      <Text style={styles.title}>{message.title}</Text>
      <Text>{message.body}</Text>
    </Pressable>
  );
}
