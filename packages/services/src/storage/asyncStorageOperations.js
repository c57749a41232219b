import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Reads values in the order of `keys`.
 * @param {string[]} keys
 * @returns {Promise<(string | null)[]>}
 */
export async function getMany(keys) {
  if (keys.length === 0) return [];
  const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => valuesByKey.get(key) ?? null);
}

/**
 * Lists the keys that start with `prefix`, in ascending order.
 * @param {string} prefix
 * @returns {Promise<string[]>}
 */
export async function getKeys(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

/**
 * Deletes keys. Unlike AsyncStorage, it accepts an empty batch.
 * @param {string[]} keys
 */
export async function deleteKeys(keys) {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/**
 * Deletes the keys whose value is null, which frees space, and then stores the other values.
 * @param {[string, string | null][]} changes
 */
export async function writeChanges(changes) {
  await deleteKeys(changes.filter(([, value]) => value === null).map(([key]) => key));
  const entries = changes.filter(([, value]) => value !== null);
  if (entries.length > 0) await AsyncStorage.multiSet(entries);
}
