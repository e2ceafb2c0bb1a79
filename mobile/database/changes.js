/** Changes under one key each, named by their place in this device's order. */
export function openChanges(table) {
  return {
    readAll: async () => (await table.readAll()).sort((a, b) => a.seq - b.seq),
    put: (changes) => table.writeMany(changes.map((change) => [String(change.seq), change])),
    remove: (changes) => table.removeMany(changes.map(({ seq }) => String(seq))),
    size: table.size,
  };
}
