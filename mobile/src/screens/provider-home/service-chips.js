import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { toast } from "sonner-native";

import { useUpdateProvider } from "@/api/provider";
import { Chip } from "@/components/chip";
import { SERVICES } from "@/components/request/services";
import { useAsyncAction } from "@/components/use-async-action";
import { spacing } from "@/design/tokens";

/** Toggles the services that the provider offers. At least one stays selected. */
export function ServiceChips({ provider }) {
  const { t } = useTranslation();
  const updateProvider = useUpdateProvider();
  const { services } = updateProvider.isPending ? updateProvider.variables : provider;

  const { runAction: toggleService } = useAsyncAction(async (service) => {
    const newServices = services.includes(service)
      ? services.filter((selectedService) => selectedService !== service)
      : [...services, service];
    if (newServices.length === 0) toast(t("providerHome:serviceRequired"));
    else await updateProvider.mutateAsync({ services: newServices, radiusKm: provider.radiusKm });
  });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {SERVICES.map((service) => (
        <Chip
          key={service}
          label={t(`services.${service}`)}
          selected={services.includes(service)}
          onPress={() => toggleService(service)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.md },
  content: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm }
});
