import type { PropsWithChildren } from "react";
import { View } from "react-native";

import { Button, type ButtonProps } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";

export type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmButton: ButtonProps;
  dismissLabel: string;
  onClose: () => void;
}>;

export function ConfirmSheet({ title, message, confirmButton, dismissLabel, onClose, children }: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <View className="mt-2 gap-2">
        <Button variant="danger" {...confirmButton} />
        <Button variant="secondary" label={dismissLabel} isDisabled={confirmButton.isBusy} onPress={onClose} />
      </View>
    </Sheet>
  );
}
