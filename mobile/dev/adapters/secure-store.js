/**
 * Uses sessionStorage, which is per tab, so that two tabs are two users.
 *
 * @type {import("@/adapters").SecureStoreAdapter}
 */
export const secureStore = {
  getItem: async (key) => window.sessionStorage.getItem(key),
  setItem: async (key, value) => window.sessionStorage.setItem(key, value),
  deleteItem: async (key) => window.sessionStorage.removeItem(key)
};
