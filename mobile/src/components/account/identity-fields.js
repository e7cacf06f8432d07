import { useTranslation } from "react-i18next";

import { FormTextField } from "@/components/form/form-text-field";
import { PhotoField } from "@/components/photo/photo-field";

/** The `photoUrl` and `name` fields of a form. */
export function IdentityFields({ control }) {
  const { t } = useTranslation("profile");

  return (
    <>
      <PhotoField
        control={control}
        name="photoUrl"
        purpose="profile"
        label={t("photo")}
        hint={t("photoHint")}
      />
      <FormTextField
        control={control}
        name="name"
        label={t("name")}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
