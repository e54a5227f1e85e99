import { View } from "react-native";

import { Text } from "@/components/ui/text";

export function Avatar({ displayName }: { displayName: string }) {
  const [initial] = displayName;

  return (
    <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-primary">
      <Text variant="headline" color="on-primary" className="uppercase">
        {initial}
      </Text>
    </View>
  );
}
