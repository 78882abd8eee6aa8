export function createFakeStorage({ keyPattern = /./ } = {}) {
  const values = new Map();
  let canWrite = () => true;

  function readValue(key) {
    return values.get(key) ?? null;
  }

  function writeValue(key, value) {
    if (!keyPattern.test(key)) throw new TypeError(`key=${key} must match ${keyPattern}`);
    if (typeof value !== 'string') {
      throw new TypeError(`value of key=${key} must be a string, got ${typeof value}`);
    }
    if (!canWrite(key)) throw new Error(`storage is full: cannot write key=${key}`);
    values.set(key, value);
  }

  return {
    getItem: async key => readValue(key),
    setItem: async (key, value) => writeValue(key, value),
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, readValue(key)]),
    // Not atomic, as on iOS: entries before a rejected one stay written.
    multiSet: async entries => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),

    /** @param {(key: string) => boolean} filter A write is rejected when it returns false. */
    setWriteFilter(filter) {
      canWrite = filter;
    },
  };
}
