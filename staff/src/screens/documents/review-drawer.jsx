import { useTranslation } from "react-i18next";
import { useParams } from "react-router";

import { useProvider } from "@/api/providers";
import { Drawer } from "@/components/drawer";
import { QueryState } from "@/components/query-state";
import { StatusPill } from "@/components/status-pill";
import { formatName } from "@/i18n/formats";

import { ProviderReview } from "./provider-review";

export function ReviewDrawer() {
  const { t } = useTranslation();
  const { id } = useParams();
  const providerQuery = useProvider(id);
  const provider = providerQuery.data;
  return (
    <Drawer
      size="large"
      title={provider ? formatName(provider.user) : t("documents.title")}
      status={provider && <StatusPill kind="providerStatus" status={provider.status} />}
    >
      <QueryState query={providerQuery}>{() => <ProviderReview provider={provider} />}</QueryState>
    </Drawer>
  );
}
