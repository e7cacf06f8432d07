import { useTranslation } from "react-i18next";
import { useParams } from "react-router";

import { useProvider } from "@/api/providers";
import { Drawer } from "@/components/drawer";
import { QueryState } from "@/components/query-state";
import { formatName } from "@/i18n/formats";

import { ActionHistory, DocumentList, ProviderProfile, ProviderVehicle } from "./provider-sections";
import { ProviderStatus } from "./provider-status";
import { SuspensionActions } from "./suspension-actions";

export function ProviderDrawer() {
  const { t } = useTranslation();
  const providerQuery = useProvider(useParams().id);
  const provider = providerQuery.data;
  return (
    <Drawer
      size="small"
      title={provider ? formatName(provider.user) : t("roles.provider")}
      status={provider && <ProviderStatus provider={provider} />}
    >
      <QueryState query={providerQuery}>
        {() => (
          <>
            <div className="drawer-body stack" tabIndex={0}>
              <ProviderProfile provider={provider} />
              <ProviderVehicle vehicle={provider.vehicle} />
              <DocumentList provider={provider} />
              <ActionHistory actions={provider.actions} />
            </div>
            <footer className="drawer-footer actions">
              <SuspensionActions provider={provider} />
            </footer>
          </>
        )}
      </QueryState>
    </Drawer>
  );
}
