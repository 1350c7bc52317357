/** The `Database` port in memory. `tables` is there for tests to damage. */
export function memoryDatabase() {
  const tables = { records: new Map(), device: new Map(), changed: new Map(), damaged: new Map() };
  return {
    tables,
    ids: async (table) => [...tables[table].keys()],
    read: async (table, ids) =>
      ids.filter((id) => tables[table].has(id)).map((id) => ({ id, bytes: tables[table].get(id) })),
    async write(writes) {
      for (const { table, id, bytes } of writes) {
        if (bytes) tables[table].set(id, bytes);
        else tables[table].delete(id);
      }
    },
    close: async () => {},
  };
}
