let secureStore;

/**
 * Sets the adapter for code that runs outside React. Call it before any read or write.
 *
 * @param {import("@/adapters").SecureStoreAdapter} adapter
 */
export function configureSecureStorage(adapter) {
  secureStore = adapter;
}

/** Returns the value stored at `key`, or null if it is missing or the store is unavailable. */
export async function readSecureValue(key) {
  try {
    return JSON.parse(await secureStore.getItem(key));
  } catch {
    return null;
  }
}

/** Returns false while the store is unavailable, because it may then still hold a value. */
export async function isSecureValueMissing(key) {
  try {
    return (await secureStore.getItem(key)) === null;
  } catch {
    return false;
  }
}

/**
 * Stores `value` at `key`, or deletes the key for null. It never rejects: callers also hold the
 * value in memory, and a failed write must not undo an action that the server has completed.
 */
export async function writeSecureValue(key, value) {
  try {
    if (value === null) await secureStore.deleteItem(key);
    else await secureStore.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`Secure store write failed for key=${key}`, error);
  }
}
