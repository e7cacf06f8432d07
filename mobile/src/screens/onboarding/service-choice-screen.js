import { zodResolver } from "@hookform/resolvers/zod";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useUpdateProvider } from "@/api/provider";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FieldMessage } from "@/components/form/field-message";
import { Introduction } from "@/components/introduction";
import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/list/list-row";
import { MenuCard } from "@/components/list/menu-card";
import { SERVICE_ICONS, SERVICES } from "@/components/request/services";
import { iconSizes, tones } from "@/design/tokens";

const servicesSchema = z.object({
  services: z.array(z.enum(SERVICES)).min(1, "onboarding:start.serviceRequired")
});

export function ServiceChoiceScreen({ provider: { radiusKm } }) {
  const { t } = useTranslation("onboarding");
  const updateProvider = useUpdateProvider();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(servicesSchema),
    defaultValues: { services: [] }
  });
  const { field, fieldState } = useController({ control, name: "services" });
  const submitForm = handleSubmit(({ services }) => updateProvider.mutate({ services, radiusKm }));

  function toggleService(service) {
    const otherServices = field.value.filter((selectedService) => selectedService !== service);
    field.onChange(field.value.includes(service) ? otherServices : [...otherServices, service]);
  }

  return (
    <Screen
      title={t("title")}
      hasBackButton
      footer={
        <>
          <FieldMessage centered error={fieldState.error && t(fieldState.error.message)} />
          <ErrorBanner error={updateProvider.error} />
          <Button
            label={t("common:continue")}
            loading={updateProvider.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <Introduction title={t("start.title")} message={t("start.message")} />
      <MenuCard>
        {SERVICES.map((service) => (
          <ServiceRow
            key={service}
            service={service}
            isSelected={field.value.includes(service)}
            onPress={() => toggleService(service)}
          />
        ))}
      </MenuCard>
      <FieldMessage hint={t("start.requirements")} />
    </Screen>
  );
}

function ServiceRow({ service, isSelected, onPress }) {
  const { t } = useTranslation("onboarding");
  const CheckIcon = isSelected ? SquareCheck : Square;
  const tone = isSelected ? "live" : "muted";

  return (
    <ListRow
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      icon={SERVICE_ICONS[service]}
      tone={tone}
      title={t(`common:services.${service}`)}
      subtitle={t(`start.services.${service}`)}
      trailing={<CheckIcon color={tones[tone].color} size={iconSizes.lg} />}
      onPress={onPress}
    />
  );
}
