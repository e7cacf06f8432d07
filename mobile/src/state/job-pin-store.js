import { create } from "zustand";

import { isSignedIn, subscribeToSessionStart, subscribeToSignOut } from "@/state/auth-store";
import { readSecureValue, writeSecureValue } from "@/state/secure-storage";

const JOB_PINS_KEY = "jobPins";
// Keeps the stored value under 2,048 bytes, above which some keychains refuse a write.
const MAX_PIN_COUNT = 20;

/** The customer's PINs, newest first. The server returns each PIN once and stores only its hash. */
export const useJobPinStore = create(() => ({ entries: [] }));

subscribeToSessionStart(restoreJobPins);
subscribeToSignOut(clearJobPins);

/** @param {{ jobId: string, pin: string, pinVersion: number }} entry */
export async function saveJobPin(entry) {
  // A response can arrive after sign-out.
  if (!isSignedIn()) return;
  const otherEntries = useJobPinStore
    .getState()
    .entries.filter(({ jobId }) => jobId !== entry.jobId);
  const entries = [entry, ...otherEntries].slice(0, MAX_PIN_COUNT);
  useJobPinStore.setState({ entries });
  await writeSecureValue(JOB_PINS_KEY, entries);
}

/** Returns the current PIN of `job`, or undefined if this device does not hold it. */
export function useJobPin(job) {
  return useJobPinStore(
    ({ entries }) =>
      entries.find((entry) => entry.jobId === job.id && entry.pinVersion === job.pinVersion)?.pin
  );
}

async function restoreJobPins() {
  useJobPinStore.setState({ entries: (await readSecureValue(JOB_PINS_KEY)) ?? [] });
}

async function clearJobPins() {
  useJobPinStore.setState({ entries: [] });
  await writeSecureValue(JOB_PINS_KEY, null);
}
