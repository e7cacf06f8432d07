import { useTranslation } from "react-i18next";

import { Pill, StatusPill } from "@/components/status-pill";

export function ProviderStatus({ provider }) {
  const { t } = useTranslation();
  return (
    <span className="cluster">
      <StatusPill kind="providerStatus" status={provider.status} />
      {provider.online && <Pill tone="live">{t("providers.online")}</Pill>}
    </span>
  );
}
