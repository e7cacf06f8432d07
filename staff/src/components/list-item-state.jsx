import { SearchX } from "lucide-react";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOutletContext, useParams } from "react-router";

import { EmptyState } from "@/components/empty-state";
import { NextPageButton } from "@/components/next-page-button";
import { LoadingState, QueryState } from "@/components/query-state";

/** Returns the parent list's item with the route's `id`, even after a refetch has removed it. */
export function useListItem() {
  const { id } = useParams();
  const listedItem = useOutletContext().data?.find((item) => item.id === id);
  const [retainedItem, setRetainedItem] = useState(listedItem);
  if (listedItem && listedItem !== retainedItem) setRetainedItem(listedItem);
  return retainedItem?.id === id ? retainedItem : undefined;
}

/** The content of a drawer whose item is not in the loaded pages of the parent list. */
export function MissingListItem() {
  const { t } = useTranslation();
  const query = useOutletContext();
  const { refetch } = query;
  const [hasRefetched, setHasRefetched] = useState(false);

  // The item can be newer than the loaded pages.
  useEffect(() => {
    refetch().then(() => setHasRefetched(true));
  }, [refetch]);

  if (!hasRefetched) return <LoadingState />;
  return (
    <QueryState query={query}>
      {() => (
        <EmptyState
          icon={SearchX}
          title={t("common.notListed.title")}
          message={t("common.notListed.message")}
        >
          <NextPageButton query={query} label={t("common.notListed.searchMore")} />
        </EmptyState>
      )}
    </QueryState>
  );
}
