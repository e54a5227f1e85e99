import { Image } from "expo-image";
import { View } from "react-native";

import { type IllustrationName, ILLUSTRATIONS } from "@/constants/illustrations";

/** 17% opacity, as the alpha digits of a hex color. */
export const TINT_ALPHA = "2B";

type IllustrationProps = { name: IllustrationName; size: number };

export function Illustration({ name, size }: IllustrationProps) {
  return (
    <View aria-hidden>
      <Image source={ILLUSTRATIONS[name]} style={{ width: size, height: size }} />
    </View>
  );
}

export function IllustrationTile({ name, size, tint }: IllustrationProps & { tint: string }) {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint + TINT_ALPHA }}
    >
      <Illustration name={name} size={size * 0.64} />
    </View>
  );
}
