import { createUserStore } from "@/state/user-store";

const INITIAL_PROGRESS = { jobId: null, passedStopCount: 0 };
const { useStore, saveState } = createUserStore("rideProgress", INITIAL_PROGRESS);

/**
 * How many stops of the provider's active ride are behind them. The server does not record stops,
 * and the system may kill the app while the maps app is in front, so the count is persisted.
 */
export const useRideProgressStore = useStore;

export function usePassedStopCount(jobId) {
  return useRideProgressStore((state) => (state.jobId === jobId ? state.passedStopCount : 0));
}

export function setPassedStopCount(jobId, passedStopCount) {
  saveState({ jobId, passedStopCount });
}
