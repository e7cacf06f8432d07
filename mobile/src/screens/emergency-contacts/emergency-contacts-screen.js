import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMe, useReplaceEmergencyContacts } from "@/api/account";
import { useConfig } from "@/api/config";
import { ContactFields } from "@/components/account/contact-fields";
import { createContactsSchema, getContactValues } from "@/components/account/schemas";
import { AppText } from "@/components/app-text";
import { EditScreen } from "@/components/layout/edit-screen";
import { QueryScreen } from "@/components/layout/query-screen";

export function EmergencyContactsScreen() {
  return (
    <QueryScreen query={useMe()}>{(account) => <ContactsForm account={account} />}</QueryScreen>
  );
}

function ContactsForm({ account }) {
  const { t } = useTranslation("profile");
  const { country } = useConfig().data;
  const replaceContacts = useReplaceEmergencyContacts();
  const form = useForm({
    resolver: zodResolver(createContactsSchema(country).transform(({ contacts }) => contacts)),
    defaultValues: { contacts: getContactValues(account, country) }
  });

  return (
    <EditScreen title={t("contacts.title")} form={form} mutation={replaceContacts}>
      <AppText tone="muted">{t("contacts.description")}</AppText>
      <ContactFields control={form.control} />
    </EditScreen>
  );
}
