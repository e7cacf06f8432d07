import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMe, useUpdateMe } from "@/api/account";
import { IdentityFields } from "@/components/account/identity-fields";
import { identitySchema } from "@/components/account/schemas";
import { Banner } from "@/components/banner";
import { EditScreen } from "@/components/layout/edit-screen";
import { QueryScreen } from "@/components/layout/query-screen";

export function EditProfileScreen() {
  return (
    <QueryScreen query={useMe()}>{(account) => <EditProfileForm account={account} />}</QueryScreen>
  );
}

function EditProfileForm({ account }) {
  const { t } = useTranslation("profile");
  const updateAccount = useUpdateMe();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: { photoUrl: account.photoUrl, name: account.name }
  });

  return (
    <EditScreen title={t("edit")} form={form} mutation={updateAccount}>
      <IdentityFields control={form.control} />
      {account.roles.includes("provider") && <Banner message={t("providerEditWarning")} />}
    </EditScreen>
  );
}
