import { isAnyOf, writeRows } from './dialect.js';

export async function appliedAmong(db, changeIds) {
  const rows = await db
    .selectFrom('applied_changes')
    .select('id')
    .where(isAnyOf(db, 'id', changeIds))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

export const rememberApplied = (db, changeIds) =>
  writeRows(
    db,
    'applied_changes',
    ['id'],
    changeIds.map((id) => [id]),
  );
