import { Search, UsersRound } from "lucide-react";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProviders } from "@/api/providers";
import { EmptyState } from "@/components/empty-state";
import { ListScreen } from "@/components/list-screen";
import { Person } from "@/components/person";
import { StatusFilter, useStatusFilter } from "@/components/status-filter";
import { useRegionFormats } from "@/components/use-region-formats";
import { VehicleSummary } from "@/components/vehicle-summary";
import { formatServices } from "@/i18n/formats";

import { ProviderStatus } from "./provider-status";

const STATUSES = ["all", "verified", "pending", "unverified", "suspended"];
const MAX_SEARCH_LENGTH = 80;

export function ProvidersScreen() {
  const { t } = useTranslation();
  const { formatPhone } = useRegionFormats();
  const status = useStatusFilter(STATUSES);
  const [searchText, setSearchText] = useState("");
  const providersQuery = useProviders({ searchText, status: status === "all" ? null : status });
  const columns = [
    {
      header: t("roles.provider"),
      render: ({ user }) => <Person user={user} detail={formatPhone(user.phone)} />
    },
    { header: t("common.status"), render: (provider) => <ProviderStatus provider={provider} /> },
    { header: t("vehicle.title"), render: ({ vehicle }) => <VehicleSummary vehicle={vehicle} /> },
    {
      header: t("providers.services"),
      render: ({ services }) => <span className="caption">{formatServices(services)}</span>
    },
    { header: t("providers.trips"), render: ({ tripCount }) => tripCount }
  ];

  return (
    <ListScreen
      title={t("providers.title")}
      description={t("providers.description")}
      toolbar={
        <>
          <div className="search-field">
            <Search />
            <input
              type="search"
              aria-label={t("providers.search")}
              placeholder={t("providers.search")}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChange={(event) => setSearchText(event.target.value)}
            />
          </div>
          <StatusFilter statuses={STATUSES} getLabel={(value) => t(`providers.filters.${value}`)} />
        </>
      }
      query={providersQuery}
      columns={columns}
      buildRows={(providers) => providers.map((provider) => ({ ...provider, id: provider.userId }))}
      emptyState={
        <EmptyState
          icon={UsersRound}
          title={t("providers.empty.title")}
          message={t("providers.empty.message")}
        />
      }
    />
  );
}
