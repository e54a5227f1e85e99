import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import type { FacilitySummary } from "@/api/generated";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Badge } from "@/components/ui/badge";
import { STATUS_BAR_SCRIM } from "@/constants/theme";

const HEIGHT_RATIO = 0.76;
const MAX_HEIGHT = 340;

function getCarouselHeight(width: number): number {
  return Math.min(width * HEIGHT_RATIO, MAX_HEIGHT);
}

export function PhotoCarouselPlaceholder() {
  return <View className="bg-border" style={{ height: getCarouselHeight(useWindowDimensions().width) }} />;
}

export function PhotoCarousel({ facility: { photos, category } }: { facility: FacilitySummary }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  const photoProps = { category, width, height: getCarouselHeight(width), borderRadius: 0 };

  if (photos.length === 0) return <FacilityPhoto photoId={null} {...photoProps} />;
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photos.map((photoId, index) => (
          <View
            key={photoId}
            accessible
            role="img"
            aria-label={t("facility.photoLabel", { index: index + 1, total: photos.length })}
          >
            <FacilityPhoto photoId={photoId} size="full" {...photoProps} />
          </View>
        ))}
      </ScrollView>
      <LinearGradient colors={STATUS_BAR_SCRIM} style={styles.scrim} />
      {photos.length > 1 && (
        <View aria-hidden className="absolute bottom-10 right-5">
          <Badge tone="inverse" label={`${photoIndex + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: "absolute", top: 0, left: 0, right: 0, height: 96, pointerEvents: "none" },
});
