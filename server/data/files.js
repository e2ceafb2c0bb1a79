import { listTables } from './anyTable.js';
import { tablesWhere } from './feedTables.js';

const FILE_TABLES = tablesWhere(({ file }) => file);

/** For each table with files, the query of its rows that have one. A database not yet upgraded lacks some tables. */
async function queriesOfFiles(db) {
  const present = new Set((await listTables(db)).map(({ name }) => name));
  return FILE_TABLES.filter(({ name }) => present.has(name)).map(({ name }) =>
    db.selectFrom(name).where('storageKey', 'is not', null),
  );
}

export async function countStoredPhotos(db) {
  let total = 0;
  for (const query of await queriesOfFiles(db)) {
    total += (await query.select(db.fn.countAll().as('count')).executeTakeFirstOrThrow()).count;
  }
  return total;
}

/** The records of any entity that have files, as `{id, storageKey}`, a page at a time. */
export async function* storedPhotos(db) {
  for (const query of await queriesOfFiles(db)) {
    const firstPage = query.select(['id', 'storageKey']).orderBy('id').limit(500);
    let page = await firstPage.execute();
    while (page.length > 0) {
      yield page;
      page = await firstPage.where('id', '>', page.at(-1).id).execute();
    }
  }
}

/** Whether the record with this id, whatever its entity, has these files. */
export async function holdsFiles(db, id, storageKey) {
  for (const table of FILE_TABLES) if ((await table.byId(db, id))?.storageKey === storageKey) return true;
  return false;
}
