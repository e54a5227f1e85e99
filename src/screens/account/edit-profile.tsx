import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";

import { useProfileQuery, useUpdateProfileMutation } from "@/api/account";
import type { ProfileRead } from "@/api/generated";
import { Avatar } from "@/components/account/avatar";
import { DisplayNameField } from "@/components/account/credential-fields";
import { Card } from "@/components/ui/card";
import { EditorScreen } from "@/components/ui/editor-screen";
import { QueryScreen } from "@/components/ui/query-screen";
import { SkeletonBlock } from "@/components/ui/skeleton";
import { FormSkeleton } from "@/components/ui/skeleton-layouts";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useValidatedForm } from "@/hooks/use-validated-form";
import { displayNameSchema, optionalPhoneSchema } from "@/lib/field-schemas";

const profileSchema = z.object({ display_name: displayNameSchema, phone: optionalPhoneSchema });

function ProfileEditor({ profile }: { profile: ProfileRead }) {
  const { t } = useTranslation();
  const updateMutation = useUpdateProfileMutation();
  const { control, handleSubmit } = useValidatedForm(profileSchema, {
    display_name: profile.display_name,
    phone: profile.phone ?? "",
  });
  const { isDirty } = useFormState({ control });

  return (
    <EditorScreen
      title={t("account.profile")}
      isDirty={isDirty}
      submission={updateMutation}
      onSubmit={handleSubmit((values) => updateMutation.mutate(values))}
    >
      <Card className="items-center gap-2 p-5">
        <Avatar displayName={profile.display_name} />
        <Text color="muted" className="text-center">
          {profile.email}
        </Text>
      </Card>
      <DisplayNameField control={control} name="display_name" />
      <TextField
        control={control}
        name="phone"
        icon="phone"
        label={t("account.phone")}
        hint={t("account.phoneHint")}
        inputMode="tel"
        autoComplete="tel"
      />
    </EditorScreen>
  );
}

export function EditProfileScreen() {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t("account.profile")}
      query={useProfileQuery()}
      skeleton={
        <FormSkeleton fieldCount={2}>
          <SkeletonBlock radius="hero" className="h-32" />
        </FormSkeleton>
      }
    >
      {(profile) => <ProfileEditor profile={profile} />}
    </QueryScreen>
  );
}
