import { Redirect } from "expo-router";

import { useAdapters } from "@/adapters";
import { useProviderPosition } from "@/api/track-points";
import { MapScreen } from "@/components/map-screen";

import { AgreedPrice } from "./agreed-price";
import { CancelJobButton } from "./cancel-job-button";
import { CancelledJobScreen } from "./cancelled-job-screen";
import { EndJobButtons } from "./end-job-buttons";
import { hasJobStarted, listDestinations } from "./job-route";
import { JobStatus } from "./job-status";

/**
 * What both parties see of a job: map, status, price and cancellation. `children` hold the rest.
 *
 * @param {object} props
 * @param {import("@/api/schema").JobDetail} props.job
 */
export function JobScreen({ job, footer, children }) {
  if (job.status === "completed") return <Redirect href={`/jobs/${job.id}/rate`} />;
  if (job.status === "cancelled") return <CancelledJobScreen job={job} />;

  const { pickup, stops, dropoff } = job.request;
  const origin = hasJobStarted(job) ? pickup : (job.providerPosition ?? dropoff);
  return (
    <MapScreen
      hasBackButton
      headerAction={job.allowedActions.includes("cancel") && <CancelJobButton job={job} />}
      mapProps={{ pickup, stops, dropoff, fitPoints: [origin, ...listDestinations(job)] }}
      mapChildren={<LiveProviderMarker job={job} />}
      footer={footer}
    >
      <JobStatus job={job} />
      {children}
      <AgreedPrice job={job} />
      <EndJobButtons job={job} />
    </MapScreen>
  );
}

function LiveProviderMarker({ job }) {
  const { ProviderMarker } = useAdapters().map;
  const position = useProviderPosition(job);
  return position && <ProviderMarker position={position} />;
}
