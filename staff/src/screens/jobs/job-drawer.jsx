import { useTranslation } from "react-i18next";
import { useParams } from "react-router";

import { useJob } from "@/api/jobs";
import { Drawer } from "@/components/drawer";
import { JobStatusPill } from "@/components/job/job-cells";
import { JobDetail } from "@/components/job/job-detail";

export function JobDrawer() {
  const { t } = useTranslation();
  const { id } = useParams();
  const job = useJob(id).data;
  return (
    <Drawer title={t("jobs.job")} status={job && <JobStatusPill job={job} />}>
      <JobDetail jobId={id} />
    </Drawer>
  );
}
