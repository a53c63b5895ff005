/** A media store that keeps its files in a Map. */
export function createMemoryMediaStore() {
  const files = new Map();
  return {
    files,
    has: (name) => files.has(name),
    get: async (name) => files.get(name),
    put: async (name, bytes) => void files.set(name, bytes),
  };
}
