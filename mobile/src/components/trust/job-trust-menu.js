import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/list/list-row";
import { MenuCard } from "@/components/list/menu-card";

import { BlockUserRow } from "./block-user-row";
import { navigateToReport } from "./report-button";

/**
 * Lets the user report `job` or block its other party.
 *
 * @param {{ job: import("@/api/schema").JobDetail }} props
 */
export function JobTrustMenu({ job }) {
  const { t } = useTranslation("trust");
  return (
    <MenuCard>
      <ListRow
        icon={Flag}
        tone="warning"
        title={t("report.title")}
        onPress={() => navigateToReport(job)}
      />
      <BlockUserRow person={job.role === "customer" ? job.provider : job.customer} />
    </MenuCard>
  );
}
