import { useTranslation } from "react-i18next";

import { useAddPhotoMutation, useStaffFacilityQuery } from "@/api/staff-facility";
import { PhotoGrid, PhotoGridSkeleton } from "@/components/staff/photo-grid";
import { SingleActionBar } from "@/components/ui/action-bar";
import { QueryView } from "@/components/ui/query-view";
import { Screen } from "@/components/ui/screen";
import { TopBar } from "@/components/ui/top-bar";
import { usePhotoPicker } from "@/hooks/use-photo-picker";

const MAX_PHOTO_COUNT = 10;

export function FacilityPhotosScreen() {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicker();
  const facilityQuery = useStaffFacilityQuery();
  const addMutation = useAddPhotoMutation();
  const isFull = facilityQuery.data?.photos.length === MAX_PHOTO_COUNT;

  const footer = facilityQuery.data && (
    <SingleActionBar
      icon="photoAdd"
      label={t(isFull ? "errors.photo_limit_reached" : "photos.add")}
      isDisabled={isFull}
      isBusy={addMutation.isPending}
      onPress={() => pickPhoto(addMutation.mutate)}
    />
  );

  return (
    <Screen header={<TopBar title={t("photos.title")} />} footer={footer} onRefresh={facilityQuery.refetch}>
      <QueryView query={facilityQuery} skeleton={<PhotoGridSkeleton />}>
        {(facility) => <PhotoGrid facility={facility} />}
      </QueryView>
    </Screen>
  );
}
