import { screen } from "@testing-library/react-native";

import { useJob } from "@/api/jobs";
import { QueryScreen } from "@/components/layout/query-screen";

import { fakeApi } from "./fake-api";
import { renderScreen } from "./render";

/** Renders a job screen over the job's query, so that events and mutations update it. */
export async function renderJobScreen(JobScreen, job, options) {
  function JobQueryScreen() {
    const jobQuery = useJob(job.id);
    return <QueryScreen query={jobQuery}>{(data) => <JobScreen job={data} />}</QueryScreen>;
  }

  fakeApi.on(`GET /jobs/${job.id}`, job);
  const view = await renderScreen(<JobQueryScreen />, options);
  await screen.findByTestId("map");
  return view;
}
