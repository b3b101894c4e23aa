/** The part of the Web Storage interface that the fakes use, in memory. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

/** A JSON value in `backingStorage`, for state that a phone keeps between launches. */
export function createPersistedValue(backingStorage, name, initialValue) {
  const key = `device:${name}`;
  return {
    read: () => JSON.parse(backingStorage.getItem(key)) ?? initialValue,
    write(value) {
      backingStorage.setItem(key, JSON.stringify(value));
    },
  };
}
