import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useMe, useReplaceEmergencyContacts, useUpdateMe } from "@/api/account";
import { useConfig } from "@/api/config";
import { useIsUploading } from "@/api/files";
import { ContactFields } from "@/components/account/contact-fields";
import { IdentityFields } from "@/components/account/identity-fields";
import {
  createContactsSchema,
  getContactValues,
  identitySchema
} from "@/components/account/schemas";
import { SignOutButton } from "@/components/account/sign-out-button";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { Screen } from "@/components/layout/screen";
import { QueryState } from "@/components/query-state";
import { spacing } from "@/design/tokens";

export function ProfileSetupScreen() {
  return (
    <QueryState query={useMe()}>{(account) => <ProfileSetupForm account={account} />}</QueryState>
  );
}

function ProfileSetupForm({ account }) {
  const { t } = useTranslation("profile");
  const { country } = useConfig().data;
  const replaceContacts = useReplaceEmergencyContacts();
  const updateAccount = useUpdateMe();
  const isUploading = useIsUploading();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(identitySchema.extend(createContactsSchema(country).shape)),
    defaultValues: {
      photoUrl: account.photoUrl,
      name: account.name ?? "",
      contacts: getContactValues(account, country)
    }
  });

  // The name and photo go last, because saving them makes the route guard leave this screen.
  const submitForm = handleSubmit(({ contacts, ...identity }) =>
    replaceContacts.mutate(contacts, { onSuccess: () => updateAccount.mutate(identity) })
  );

  return (
    <Screen
      title={t("setupTitle")}
      footer={
        <>
          <ErrorBanner error={replaceContacts.error ?? updateAccount.error} />
          <Button
            label={t("common:continue")}
            loading={isUploading || replaceContacts.isPending || updateAccount.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <IdentityFields control={control} />
      <View style={styles.contactsHeader}>
        <AppText accessibilityRole="header" variant="heading">
          {t("contacts.title")}
        </AppText>
        <AppText tone="muted">{t("contacts.description")}</AppText>
      </View>
      <ContactFields control={control} />
      <SignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  contactsHeader: { gap: spacing.xxs, marginTop: spacing.xs }
});
