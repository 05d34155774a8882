import { getStorageKey, getUnreadableCopyKey, parseValue } from './StorageSchema';

export function createStorageReader(storage) {
  // After a failed file read, AsyncStorage reports the key as absent until the app restarts.
  // These are the keys that existed when a read failed, so that a retry cannot see an empty store.
  const requiredKeys = new Set();

  async function readTexts(keys, existingKeys) {
    const lostKey = keys.find((key) => requiredKeys.has(key) && !existingKeys.includes(key));
    if (lostKey) throw new Error(`Storage key ${lostKey} is missing after a failed read`);
    try {
      return new Map(await storage.multiGet(keys));
    } catch (error) {
      existingKeys.forEach((key) => requiredKeys.add(key));
      throw error;
    }
  }

  /**
   * Reads and parses the collections in `names`; rejects if storage cannot be read. The caller must
   * await `preserveDamagedValues()` before overwriting a collection listed in `damagedNames`.
   */
  async function readCollections(names) {
    const existingKeys = await storage.getAllKeys();
    const texts = await readTexts(names.map(getStorageKey), existingKeys);
    const values = {};
    const damagedNames = [];
    for (const name of names) {
      const { value, isDamaged } = parseValue(name, texts.get(getStorageKey(name)) ?? null);
      values[name] = value;
      if (isDamaged) damagedNames.push(name);
    }

    async function preserveDamagedValues() {
      for (const name of damagedNames) {
        let index = 1;
        while (existingKeys.includes(getUnreadableCopyKey(name, index))) index++;
        await storage.setItem(getUnreadableCopyKey(name, index), texts.get(getStorageKey(name)));
      }
    }

    return { values, damagedNames, preserveDamagedValues };
  }

  return { readCollections };
}
