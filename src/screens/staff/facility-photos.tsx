import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import type { FacilityDetail } from "@/api/generated";
import {
  useAddPhotoMutation,
  useCoverPhotoMutation,
  useRemovePhotoMutation,
  useStaffFacilityQuery,
} from "@/api/staff-facility";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { ActionBar } from "@/components/ui/action-bar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { Sheet } from "@/components/ui/sheet";
import { ListSkeleton } from "@/components/ui/skeleton";
import { TopBar } from "@/components/ui/top-bar";
import { Touchable } from "@/components/ui/touchable";
import { CONTENT_GAP, SCREEN_MARGIN } from "@/constants/theme";
import { usePhotoPicker } from "@/hooks/use-photo-picker";
import { buildActionButtonProps } from "@/lib/action-button-props";

const MAX_PHOTO_COUNT = 10;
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

function PhotoGrid({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const width = Math.floor((useWindowDimensions().width - 2 * SCREEN_MARGIN - CONTENT_GAP) / 2);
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
            width={width}
            height={width / PHOTO_ASPECT_RATIO}
          />
          {index === 0 && (
            <View className="absolute left-2 top-2">
              <Badge tone="inverse" label={t("photos.cover")} />
            </View>
          )}
        </Touchable>
      ))}
      {photos.includes(selectedId) && (
        <PhotoSheet facility={facility} photoId={selectedId} onClose={() => setSelectedId("")} />
      )}
    </View>
  );
}

export function FacilityPhotosScreen() {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicker();
  const facilityQuery = useStaffFacilityQuery();
  const addMutation = useAddPhotoMutation();
  const isFull = facilityQuery.data?.photos.length === MAX_PHOTO_COUNT;

  const footer = (
    <ActionBar requiresConnection>
      <Button
        icon="photoAdd"
        label={t(isFull ? "errors.photo_limit_reached" : "photos.add")}
        requiresConnection
        isDisabled={isFull}
        isBusy={addMutation.isPending}
        onPress={() => pickPhoto(addMutation.mutate)}
      />
    </ActionBar>
  );

  return (
    <Screen header={<TopBar title={t("photos.title")} />} footer={footer} onRefresh={facilityQuery.refetch}>
      <QueryView query={facilityQuery} skeleton={<ListSkeleton />}>
        {(facility) => <PhotoGrid facility={facility} />}
      </QueryView>
    </Screen>
  );
}
