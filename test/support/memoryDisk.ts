import type { Host } from '../../dev/stand-ins/standInContext';

export function createMemoryDisk(initialValues: Record<string, string> = {}): Host['disk'] {
  const values = new Map(Object.entries(initialValues));
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
    key: (index) => [...values.keys()][index] ?? null,
    get length() {
      return values.size;
    },
  };
}
