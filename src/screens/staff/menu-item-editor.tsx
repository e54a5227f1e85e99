import { Image } from "expo-image";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as z from "zod";

import { zMenuItemCreate } from "@/api/generated/zod.gen";
import { useStaffCategory } from "@/api/staff-facility";
import { useDeleteMenuItemMutation, useSaveMenuItemMutation } from "@/api/staff-menu";
import { FacilityPhoto } from "@/components/facility/facility-photo";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { EditorScreen } from "@/components/ui/editor-screen";
import { LinkButton } from "@/components/ui/link-button";
import { TextField } from "@/components/ui/text-field";
import type { PickedPhoto } from "@/gateways/types";
import { usePhotoPicker } from "@/hooks/use-photo-picker";
import { useRetryDismissal } from "@/hooks/use-retry-dismissal";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { buildTrimmedSchema, numberTextSchema } from "@/lib/field-schemas";
import type { ScreenProps } from "@/navigation/types";

const PHOTO_SIZE = 96;
const menuItemSchema = z.object({
  name: buildTrimmedSchema(zMenuItemCreate.shape.name),
  price_yen: numberTextSchema.pipe(zMenuItemCreate.shape.price_yen),
});

export function MenuItemEditorScreen({ route }: ScreenProps<"MenuItemEditor">) {
  const { t } = useTranslation();
  const savedItem = route.params?.menuItem;
  const category = useStaffCategory();
  const pickPhoto = usePhotoPicker();
  const saveMutation = useSaveMenuItemMutation(savedItem?.id);
  const deleteMutation = useDeleteMenuItemMutation();
  const { control, handleSubmit } = useValidatedForm(menuItemSchema, {
    name: savedItem?.name ?? "",
    price_yen: String(savedItem?.price_yen ?? ""),
  });
  const { isDirty } = useFormState({ control });
  const [photo, setPhoto] = useState<PickedPhoto | null>();
  useRetryDismissal(photo);
  const keptPhotoId = photo === undefined ? savedItem?.photo : null;
  const hasPhoto = Boolean(photo ?? keptPhotoId);

  return (
    <EditorScreen
      title={t(savedItem ? "menu.edit" : "menu.add")}
      isDirty={isDirty || photo !== undefined}
      submission={saveMutation}
      isRemoved={deleteMutation.isSuccess}
      onSubmit={handleSubmit((body) => saveMutation.mutate({ body, photo }))}
    >
      <Card className="flex-row flex-wrap items-center gap-x-4 gap-y-2 p-3">
        {photo ? (
          <Image source={photo.previewUri} style={{ width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: 14 }} />
        ) : (
          <FacilityPhoto photoId={keptPhotoId} category={category} width={PHOTO_SIZE} />
        )}
        <View className="grow gap-3">
          <LinkButton
            icon="photoAdd"
            label={t(hasPhoto ? "photos.replace" : "photos.add")}
            onPress={() => pickPhoto(setPhoto)}
          />
          {hasPhoto && <LinkButton icon="delete" label={t("photos.remove")} onPress={() => setPhoto(null)} />}
        </View>
      </Card>
      <TextField control={control} name="name" label={t("menu.name")} />
      <TextField control={control} name="price_yen" icon="yen" label={t("menu.price")} inputMode="numeric" />
      {savedItem && (
        <ConfirmButton
          variant="dangerText"
          label={t("menu.remove")}
          requiresConnection
          sheet={{
            title: t("menu.removeTitle"),
            message: t("menu.removeMessage"),
            confirmButton: { label: t("menu.remove"), ...buildActionButtonProps(deleteMutation, savedItem.id) },
            dismissLabel: t("common.keep"),
          }}
        />
      )}
    </EditorScreen>
  );
}
