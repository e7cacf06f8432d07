import { useLocalSearchParams } from "expo-router";

import { useJob } from "@/api/jobs";
import { QueryScreen } from "@/components/layout/query-screen";
import { ActiveJobScreen } from "@/screens/active-job/active-job-screen";
import { ProviderJobScreen } from "@/screens/provider-job/provider-job-screen";

export default function JobRoute() {
  const { id } = useLocalSearchParams();
  const jobQuery = useJob(id);
  return (
    <QueryScreen query={jobQuery}>
      {(job) =>
        job.role === "provider" ? <ProviderJobScreen job={job} /> : <ActiveJobScreen job={job} />
      }
    </QueryScreen>
  );
}
