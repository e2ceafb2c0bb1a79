import fs from 'node:fs/promises';
import path from 'node:path';
import { listTables } from '../data/anyTable.js';

/** Every row of every table, as one text to search. */
export async function everythingStored({ app: { db } }) {
  const rows = {};
  for (const { name } of await listTables(db)) rows[name] = await db.selectFrom(name).selectAll().execute();
  return JSON.stringify(rows);
}

export async function storedPhotoFiles({ dataDir }) {
  const files = await fs.readdir(dataDir, { recursive: true });
  return files.filter((file) => file.endsWith('.jpg')).map((file) => path.basename(file));
}
