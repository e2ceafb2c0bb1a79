import { sql } from 'kysely';
import { builtOnce } from './builtOnce.js';
import { isAnyOf, locking, manyRows, tableOf, updateRows, writeRows } from './dialect.js';
import { FEED_TABLES } from './feedTables.js';

/** Locks the sites in id order, so that two writers never wait on each other, and returns each one's last place. */
export const lockHeads = builtOnce((db, siteIds) => {
  const heads = db
    .selectFrom('feed_heads')
    .select(['id', 'head'])
    .where(isAnyOf(db, 'id', siteIds));
  return locking(db, heads.orderBy('id'));
});

export const saveHeads = (db, heads) => writeRows(db, 'feed_heads', ['id', 'head'], heads, { key: ['id'] });

const spanQueries = {};

/** All the rows of a table whose `column` lies in one of these spans, each `{siteId, after, upTo}`. */
export function rowsInSpans(db, { table, column }, spans) {
  // A cross join tells SQLite to start from the spans.
  const build = (db, given) =>
    db
      .selectFrom(tableOf(db, 'spans', { siteId: 'uuid', after: 'bigint', upTo: 'bigint' }, given))
      .crossJoin(table.name)
      .selectAll(table.name)
      .whereRef(`${table.name}.siteId`, '=', 'spans.siteId')
      .whereRef(column, '>', 'spans.after')
      .whereRef(column, '<=', 'spans.upTo');
  return (spanQueries[`${table.name}.${column}`] ??= builtOnce(build, table.decode))(db, spans);
}

const startOfSpan = (db, { table, column }, { siteId, after, upTo }, limit) =>
  db
    .selectFrom(table.name)
    .where('siteId', '=', siteId)
    .where(column, '>', after)
    .where(column, '<=', upTo)
    .orderBy(column)
    .limit(limit);

// What only a write needs of a row.
const NEVER_SENT = ['clocks', 'changeId', 'deletedBy'];

/** The first rows of one span, with only the columns that their records need. */
export async function firstRowsInSpan(db, source, span, limit) {
  const columns = Object.keys({ ...source.table.columns, [source.column]: true }).filter(
    (name) => !NEVER_SENT.includes(name),
  );
  return (await manyRows(db, startOfSpan(db, source, span, limit).select(columns), columns)).map(source.table.decode);
}

/** The first whole rows of one gauge in a span, in feed order. */
export function firstRowsOfGauge(db, table, { gaugeId, ...span }, limit) {
  const query = startOfSpan(db, { table, column: 'seq' }, span, limit).selectAll();
  // Compared as text, so that the feed's index is used and not the gauge's, which holds all its measurements.
  return table.all(query.where(sql`cast("gaugeId" as text)`, '=', gaugeId));
}

/** Each is `[seq, readingId]`: the count at which that reading's derived values last changed. */
export const setDerivedSeqs = (db, counts) => updateRows(db, 'readings', ['derivedSeq'], counts);

/** Up to `limit` rows of a feed table that have these `values`, one of which is `siteId`. */
export function someRowsOfSite(db, table, values, limit) {
  const query = table.select(db).where('seq', 'is not', null);
  return table.all(query.where((is) => is.and(values)).limit(limit));
}

/** The rows of a feed table that lie on one parent, deleted ones included. */
export const rowsUnder = (db, table, parentField, parentId) =>
  table.all(table.select(db).where('seq', 'is not', null).where(parentField, '=', parentId));

/** The rows on these sites that have a value in `column`, deleted ones included. */
export function rowsWithValue(db, table, column, siteIds) {
  const query = table.select(db).where('seq', 'is not', null);
  return table.all(query.where(isAnyOf(db, 'siteId', siteIds)).where(column, 'is not', null));
}

const findInFeedTables = builtOnce((db, given) => {
  // A measurement that is not in the feed names only its gauge.
  const siteOfReading = sql`(select "siteId" from gauges where gauges.id = readings."gaugeId")`.as('siteId');
  const lookUpIn = (query, { name, entity }) =>
    query
      .selectFrom('wanted')
      .crossJoin(name)
      .whereRef(`${name}.id`, '=', 'wanted.id')
      .select(['wanted.id', sql.lit(entity).as('entity')])
      .select(entity === 'reading' ? [siteOfReading, 'changeId'] : ['siteId', sql`cast(null as text)`.as('changeId')]);
  const withWanted = db.with(
    (cte) => cte('wanted').materialized(),
    (query) => query.selectFrom(tableOf(db, 'given', { id: 'uuid' }, given)).select('id'),
  );
  const [first, ...others] = Object.values(FEED_TABLES);
  return others.reduce((all, table) => all.unionAll(lookUpIn(db, table)), lookUpIn(withWanted, first));
});

/** Which of these ids exist in any feed table, as `{id, siteId, entity}`, and for a reading its `changeId`. */
export function locate(db, ids) {
  const given = ids.map((id) => ({ id }));
  return findInFeedTables(db, given);
}
