import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { Screen } from "@/components/layout/screen";
import { MenuCard } from "@/components/list/menu-card";
import { navigateHome } from "@/components/navigate-home";
import { SectionTitle } from "@/components/section-title";
import { useAnnouncement } from "@/components/use-announcement";
import { getItemPath, SECTIONS, summarizeVerification } from "@/components/verification/checklist";
import { VerificationCard } from "@/components/verification/verification-card";
import { spacing } from "@/design/tokens";
import { setRole } from "@/state/role-store";

import { ChecklistRow } from "./checklist-row";

/** @param {{ provider: import("@/api/schema").ProviderDetail }} props */
export function ChecklistScreen({ provider }) {
  const { t } = useTranslation("onboarding");
  const { items, nextItem, stage } = summarizeVerification(provider);
  const hasMainAction = Boolean(nextItem) || provider.eligibleServices.length > 0;
  useAnnouncement(t(`stages.${stage}.title`));

  return (
    <Screen
      title={t("title")}
      hasBackButton
      footer={hasMainAction && <MainAction nextItem={nextItem} />}
    >
      <VerificationCard provider={provider} />
      {Object.entries(SECTIONS).map(([section, types]) => (
        <View key={section} style={styles.section}>
          <SectionTitle title={t(`sections.${section}`)} />
          <MenuCard>
            {items
              .filter((item) => types.includes(item.type))
              .map((item) => (
                <ChecklistRow key={item.type} item={item} vehicle={provider.vehicle} />
              ))}
          </MenuCard>
          {section === "rides" && <RidesHint provider={provider} />}
        </View>
      ))}
    </Screen>
  );
}

function RidesHint({ provider: { services, eligibleServices, status } }) {
  const { t } = useTranslation("onboarding", { keyPrefix: "sections" });
  if (status === "suspended" || eligibleServices.includes("ride")) return null;
  return <FieldMessage hint={t(services.includes("ride") ? "ridesRequired" : "ridesOptional")} />;
}

function MainAction({ nextItem }) {
  const { t } = useTranslation("onboarding");
  if (!nextItem) return <Button label={t("next.none")} onPress={openProviderHome} />;

  return (
    <Button
      label={t(`next.${nextItem.state}`, { name: t(`items.${nextItem.type}.name`) })}
      onPress={() => router.navigate(getItemPath(nextItem))}
    />
  );
}

function openProviderHome() {
  setRole("provider");
  navigateHome();
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs }
});
