import { createUserStore } from "@/state/user-store";

const { useStore, saveState } = createUserStore("role", { role: "customer" });

/** The role whose screens the app shows. */
export const useRoleStore = useStore;

/** @param {"customer" | "provider"} role */
export function setRole(role) {
  saveState({ role });
}
