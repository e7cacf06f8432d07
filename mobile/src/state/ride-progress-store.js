import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * How many stops of the provider's active ride are behind them. The server does not record stops,
 * and the system may kill the app while the maps app is in front, so the count is persisted.
 */
export const useRideProgressStore = create(
  persist(() => ({ jobId: null, passedStopCount: 0 }), {
    name: "rideProgress",
    storage: createJSONStorage(() => AsyncStorage)
  })
);

export function usePassedStopCount(jobId) {
  return useRideProgressStore((state) => (state.jobId === jobId ? state.passedStopCount : 0));
}

export function setPassedStopCount(jobId, passedStopCount) {
  useRideProgressStore.setState({ jobId, passedStopCount });
}
