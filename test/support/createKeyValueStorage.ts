/** An in-memory subset of AsyncStorage. */
export function createKeyValueStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key: string) => valuesByKey.get(key) ?? null,
    setItem: async (key: string, value: string) => void valuesByKey.set(key, value),
    removeItem: async (key: string) => void valuesByKey.delete(key),
  };
}
