import { FileCheck } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useDocuments } from "@/api/documents";
import { EmptyState } from "@/components/empty-state";
import { ListScreen } from "@/components/list-screen";
import { Person } from "@/components/person";
import { StatusFilter, useStatusFilter } from "@/components/status-filter";
import { Pill } from "@/components/status-pill";
import { RelativeTimestamp } from "@/components/timestamp";
import { useRegionFormats } from "@/components/use-region-formats";

const STATUSES = ["pending", "approved", "rejected", "expired"];

/** Returns a row per provider, ordered by each provider's first entry in `documents`. */
function groupByProvider(documents) {
  const groups = Map.groupBy(documents, (document) => document.providerId);
  return [...groups].map(([id, group]) => ({ id, user: group[0].provider, documents: group }));
}

export function DocumentsScreen() {
  const { t } = useTranslation();
  const { formatPhone } = useRegionFormats();
  const status = useStatusFilter(STATUSES);
  const documentsQuery = useDocuments(status);
  const columns = [
    {
      header: t("roles.provider"),
      render: ({ user }) => <Person user={user} detail={formatPhone(user.phone)} />
    },
    {
      header: t("documents.title"),
      render: ({ documents }) => (
        <span className="cluster">
          {documents.map(({ id, type }) => (
            <Pill key={id}>{t(`documentTypes.${type}`)}</Pill>
          ))}
        </span>
      )
    },
    {
      header: t("documents.sent"),
      render: ({ documents }) => <RelativeTimestamp value={documents[0].createdAt} />
    }
  ];

  return (
    <ListScreen
      title={t("documents.title")}
      description={t("documents.description", { context: status })}
      toolbar={
        <StatusFilter statuses={STATUSES} getLabel={(value) => t(`documents.filters.${value}`)} />
      }
      query={documentsQuery}
      columns={columns}
      buildRows={groupByProvider}
      emptyState={
        <EmptyState
          icon={FileCheck}
          title={t("documents.empty.title", { context: status })}
          message={t("documents.empty.message", { context: status })}
        />
      }
    />
  );
}
