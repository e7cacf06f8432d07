import AsyncStorage from "@react-native-async-storage/async-storage";

/** Returns the value stored at `key`, or null if it is missing or unreadable. */
export async function readStoredValue(key) {
  try {
    return JSON.parse(await AsyncStorage.getItem(key));
  } catch (error) {
    console.warn(`AsyncStorage read failed for key=${key}`, error);
    return null;
  }
}

/** Stores `value` at `key`, or deletes the key for null. A full disk does not make it reject. */
export async function writeStoredValue(key, value) {
  try {
    if (value === null) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    console.warn(`AsyncStorage write failed for key=${key}`, error);
  }
}
