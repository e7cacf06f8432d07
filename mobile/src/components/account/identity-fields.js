import { useTranslation } from "react-i18next";

import { FormTextField } from "../form-text-field";
import { PhotoField } from "../photo-field";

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
