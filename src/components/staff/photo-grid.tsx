import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { FacilityDetail } from "@/api/generated";
import { useCoverPhotoMutation, useRemovePhotoMutation } from "@/api/staff-facility";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { Sheet } from "@/components/ui/sheet";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { CONTENT_GAP, SCREEN_MARGIN } from "@/constants/theme";
import { buildActionButtonProps } from "@/lib/action-button-props";

const PHOTO_ASPECT_RATIO = 3 / 2;

function PhotoSheet({
  facility,
  photoId,
  onClose,
}: {
  facility: FacilityDetail;
  photoId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const width = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const coverMutation = useCoverPhotoMutation();
  const removeMutation = useRemovePhotoMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title={t("photos.removeTitle")}
        message={t("common.irreversible")}
        confirmButton={{ label: t("photos.remove"), ...buildActionButtonProps(removeMutation, photoId) }}
        dismissLabel={t("common.keep")}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet onClose={onClose}>
      <FacilityPhoto
        photoId={photoId}
        category={facility.category}
        size="full"
        width={width}
        height={width / PHOTO_ASPECT_RATIO}
      />
      {photoId !== facility.photos[0] && (
        <Button
          label={t("photos.makeCover")}
          requiresConnection
          isBusy={coverMutation.isPending}
          onPress={() => coverMutation.mutate(photoId, { onSuccess: onClose })}
        />
      )}
      <Button
        variant="danger"
        label={t("photos.remove")}
        requiresConnection
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </Sheet>
  );
}

export function PhotoGrid({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const coverWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const getPhotoWidth = (index: number) => (index === 0 ? coverWidth : Math.floor((coverWidth - CONTENT_GAP) / 2));
  const [selectedId, setSelectedId] = useState("");
  const { photos } = facility;

  if (photos.length === 0)
    return <EmptyState illustration="camera" title={t("photos.emptyTitle")} message={t("photos.emptyMessage")} />;
  return (
    <View className="flex-row flex-wrap gap-3">
      {photos.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t("facility.photoLabel", { index: index + 1, total: photos.length })}
          onPress={() => setSelectedId(photoId)}
        >
          <FacilityPhoto
            photoId={photoId}
            category={facility.category}
            size={index === 0 ? "full" : "thumbnail"}
            width={getPhotoWidth(index)}
            height={getPhotoWidth(index) / PHOTO_ASPECT_RATIO}
          />
          {index === 0 && (
            <View className="absolute left-2 top-2">
              <Badge tone="inverse" label={t("photos.cover")} />
            </View>
          )}
        </Touchable>
      ))}
      <Text variant="detail" color="muted" className="w-full">
        {t("photos.hint")}
      </Text>
      {photos.includes(selectedId) && (
        <PhotoSheet facility={facility} photoId={selectedId} onClose={() => setSelectedId("")} />
      )}
    </View>
  );
}

export function PhotoGridSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="aspect-[3/2]" />
      <View className="flex-row gap-3">
        <SkeletonBlock className="aspect-[3/2] flex-1" />
        <SkeletonBlock className="aspect-[3/2] flex-1" />
      </View>
    </Skeleton>
  );
}
