import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { zCouponInput } from "@/api/generated/zod.gen";
import { useEndCouponMutation, useSaveCouponMutation } from "@/api/staff-coupons";
import { CouponPreview } from "@/components/staff/coupon-preview";
import { Callout } from "@/components/ui/callout";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { EditorScreen } from "@/components/ui/editor-screen";
import { FutureDateSheet } from "@/components/ui/future-date-sheet";
import { PickerField } from "@/components/ui/picker-field";
import { TextField } from "@/components/ui/text-field";
import { useDateFormat } from "@/hooks/use-date-format";
import { bindFieldError, useFormField, useValidatedForm } from "@/hooks/use-validated-form";
import { buildActionButtonProps } from "@/lib/action-button-props";
import { buildTrimmedSchema, optionalNumberTextSchema } from "@/lib/field-schemas";
import { addDays } from "@/lib/japan-time";
import type { ScreenProps } from "@/navigation/types";
import { useToday } from "@/stores/clock";

const DEFAULT_VALID_DAY_COUNT = 30;

const couponSchema = zCouponInput.extend({
  discount_text: buildTrimmedSchema(zCouponInput.shape.discount_text),
  title: buildTrimmedSchema(zCouponInput.shape.title),
  max_uses: optionalNumberTextSchema.pipe(zCouponInput.shape.max_uses.unwrap()),
});

export function CouponEditorScreen({ route }: ScreenProps<"CouponEditor">) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const savedCoupon = route.params?.coupon;
  const saveMutation = useSaveCouponMutation(savedCoupon?.id);
  const endMutation = useEndCouponMutation();
  const { control, handleSubmit, setError } = useValidatedForm(couponSchema, {
    discount_text: savedCoupon?.discount_text ?? "",
    title: savedCoupon?.title ?? "",
    valid_until: savedCoupon?.valid_until ?? addDays(today, DEFAULT_VALID_DAY_COUNT),
    max_uses: String(savedCoupon?.max_uses ?? ""),
  });
  const { isDirty } = useFormState({ control });
  const [discountText, title] = useWatch({ control, name: ["discount_text", "title"] });
  const validUntilField = useFormField(control, "valid_until");
  const [isPickingDate, setIsPickingDate] = useState(false);

  return (
    <EditorScreen
      title={t(savedCoupon ? "staffCoupons.edit" : "staffCoupons.new")}
      isDirty={isDirty}
      successMessage={t("common.saved")}
      submission={saveMutation}
      isRemoved={endMutation.isSuccess}
      onSubmit={handleSubmit((values) =>
        saveMutation.mutate(values, { onError: bindFieldError(setError, "max_uses", "max_uses_below_claimed") }),
      )}
    >
      <CouponPreview discountText={discountText} title={title} validUntil={validUntilField.value} />
      {Boolean(savedCoupon?.claim_count) && (
        <Callout tone="info" icon="about" message={t("staffCoupons.claimedHint")} />
      )}
      <TextField
        control={control}
        name="discount_text"
        icon="coupon"
        label={t("staffCoupons.discountText")}
        placeholder={t("staffCoupons.discountTextExample")}
      />
      <TextField
        control={control}
        name="title"
        icon="note"
        label={t("staffCoupons.couponTitle")}
        placeholder={t("staffCoupons.couponTitleExample")}
      />
      <PickerField
        icon="calendar"
        label={t("staffCoupons.validUntil")}
        value={formatDate(validUntilField.value, "withYear")}
        onPress={() => setIsPickingDate(true)}
      />
      <TextField
        control={control}
        name="max_uses"
        icon="party"
        label={t("staffCoupons.maxUses")}
        placeholder={t("staffCoupons.noLimit")}
        inputMode="numeric"
      />
      {savedCoupon && !savedCoupon.is_ended && (
        <ConfirmButton
          variant="dangerText"
          label={t("staffCoupons.end")}
          requiresConnection
          sheet={{
            title: t("staffCoupons.endTitle"),
            message: t("staffCoupons.endMessage"),
            confirmButton: { label: t("staffCoupons.end"), ...buildActionButtonProps(endMutation, savedCoupon.id) },
            dismissLabel: t("coupons.notNow"),
          }}
        />
      )}
      {isPickingDate && (
        <FutureDateSheet
          selectedDate={validUntilField.value}
          onSelect={validUntilField.onChange}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </EditorScreen>
  );
}
