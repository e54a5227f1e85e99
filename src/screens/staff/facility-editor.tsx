import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import * as z from "zod";

import type { FacilityDetail } from "@/api/generated";
import { zFacilityUpdate } from "@/api/generated/zod.gen";
import { useEditableFacilityQuery, useUpdateFacilityMutation } from "@/api/staff-facility";
import { PositionMap } from "@/components/staff/position-map";
import { EditorScreen } from "@/components/ui/editor-screen";
import { FieldFrame } from "@/components/ui/field-frame";
import { QueryScreen } from "@/components/ui/query-screen";
import { FormSkeleton } from "@/components/ui/skeleton-layouts";
import { TextField } from "@/components/ui/text-field";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { buildTrimmedSchema, numberTextSchema, optionalPhoneSchema } from "@/lib/field-schemas";
import type { Position } from "@/lib/geo";

const { address, description, lat, lng, name, name_kana } = zFacilityUpdate.shape;

const positionSchema = z.object({ lat: numberTextSchema.pipe(lat.unwrap()), lng: numberTextSchema.pipe(lng.unwrap()) });
const facilitySchema = positionSchema.extend({
  name: buildTrimmedSchema(name.unwrap()),
  name_kana: buildTrimmedSchema(name_kana.unwrap()),
  description: description.unwrap(),
  phone: optionalPhoneSchema,
  address: buildTrimmedSchema(address.unwrap()),
});

function FacilityEditor({ facility }: { facility: FacilityDetail }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateFacilityMutation();
  const { control, handleSubmit, setValue } = useValidatedForm(facilitySchema, {
    name: facility.name,
    name_kana: facility.name_kana,
    description: facility.description,
    phone: facility.phone ?? "",
    address: facility.address,
    lat: String(facility.lat),
    lng: String(facility.lng),
  });
  const { isDirty } = useFormState({ control });
  const position = positionSchema.safeParse(useWatch({ control })).data ?? facility;

  function setPosition(nextPosition: Position) {
    setValue("lat", String(nextPosition.lat), { shouldDirty: true });
    setValue("lng", String(nextPosition.lng), { shouldDirty: true });
  }

  return (
    <EditorScreen
      title={t("staffFacility.details")}
      isDirty={isDirty}
      submission={updateMutation}
      onSubmit={handleSubmit((values) => updateMutation.mutate(values))}
    >
      <TextField control={control} name="name" label={t("staffFacility.name")} />
      <TextField
        control={control}
        name="name_kana"
        label={t("staffFacility.nameKana")}
        hint={t("staffFacility.nameKanaHint")}
      />
      <TextField control={control} name="description" label={t("staffFacility.description")} multiline />
      <TextField
        control={control}
        name="phone"
        icon="phone"
        label={t("account.phone")}
        hint={t("staffFacility.phoneHint")}
        inputMode="tel"
      />
      <TextField control={control} name="address" icon="pin" label={t("staffFacility.address")} />
      <FieldFrame label={t("staffFacility.position")} hint={t("staffFacility.positionHint")}>
        <PositionMap position={position} onChange={setPosition} />
      </FieldFrame>
      <View className="flex-row gap-3">
        {(["lat", "lng"] as const).map((name) => (
          <View key={name} className="flex-1">
            <TextField control={control} name={name} label={t(`staffFacility.${name}`)} inputMode="decimal" />
          </View>
        ))}
      </View>
    </EditorScreen>
  );
}

export function FacilityEditorScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t("staffFacility.details")}
      query={useEditableFacilityQuery()}
      skeleton={<FormSkeleton fieldCount={5} />}
    >
      {(facility) => <FacilityEditor facility={facility} />}
    </QueryScreen>
  );
}
