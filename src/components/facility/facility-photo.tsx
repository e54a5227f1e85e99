import { Image } from "expo-image";
import { View } from "react-native";

import { buildPhotoUrl } from "@/api/client";
import type { Category, PhotoSize } from "@/api/generated";
import { Illustration, TINT_ALPHA } from "@/components/ui/illustration";
import { CATEGORY_TRAITS } from "@/constants/categories";

type FacilityPhotoProps = {
  photoId: string | null | undefined;
  category: Category;
  width: number;
  height?: number;
  size?: PhotoSize;
  borderRadius?: number;
};

/** The category's tile shows while the photo loads, if it fails, and when there is none. */
export function FacilityPhoto({
  photoId,
  category,
  width,
  height = width,
  size = "thumbnail",
  borderRadius = 14,
}: FacilityPhotoProps) {
  const { illustration, tint } = CATEGORY_TRAITS[category];

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width, height, borderRadius, backgroundColor: tint + TINT_ALPHA }}
    >
      <Illustration name={illustration} size={Math.min(width, height) * 0.5} />
      {photoId ? (
        <Image source={buildPhotoUrl(photoId, size)} transition={150} style={{ position: "absolute", width, height }} />
      ) : null}
    </View>
  );
}
