import { useTranslation } from "react-i18next";

import { useProvider } from "@/api/provider";
import { Screen } from "@/components/layout/screen";
import { QueryState } from "@/components/query-state";

import { NearbyRequestList } from "./nearby-request-list";
import { RadiusButton } from "./radius-button";

export function ProviderHomeScreen() {
  const { t } = useTranslation("providerHome");
  const providerQuery = useProvider();
  return (
    <Screen
      hasTabBar
      scrollable={false}
      title={t("title")}
      headerAction={
        providerQuery.data?.services.length > 0 && <RadiusButton provider={providerQuery.data} />
      }
    >
      <QueryState query={providerQuery}>
        {(provider) => <NearbyRequestList provider={provider} />}
      </QueryState>
    </Screen>
  );
}
