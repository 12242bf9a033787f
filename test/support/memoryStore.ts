import type { KeyValueStore } from '../../src/storage/keyValueStore';

// The tests, the dev scenarios and the benchmark share this module.

interface MemoryStore extends KeyValueStore {
  values: Map<string, string>;
}

export function createMemoryStore(initialValues: Record<string, string> = {}): MemoryStore {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
