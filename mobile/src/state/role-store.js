import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The role whose screens the app shows. */
export const useRoleStore = create(
  persist(() => ({ role: "customer" }), {
    name: "role",
    storage: createJSONStorage(() => AsyncStorage),
    // The storage key contains the user id, which is unknown until sign-in.
    skipHydration: true
  })
);

/** @param {"customer" | "provider"} role */
export function setRole(role) {
  useRoleStore.setState({ role });
}

export async function restoreRole(userId) {
  useRoleStore.persist.setOptions({ name: `role:${userId}` });
  await useRoleStore.persist.rehydrate();
}

export function clearRole() {
  setRole("customer");
  useRoleStore.persist.clearStorage();
}
