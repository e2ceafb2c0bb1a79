import { sql } from 'kysely';
import { gauges } from './gauges.js';
import { readingEdits } from './readingEdits.js';
import { readings } from './readings.js';
import { replies } from './replies.js';
import { commentedReadings } from './sharedReadings.js';
import { siteEvents } from './siteEvents.js';
import { holdsWords } from './textMatch.js';

// The queries behind a site's activity, search and recently deleted lists. Each gives a source: a function from
// `{upTo, limit}` to its newest rows at or before the place `upTo`, each with its time as `listedAt`.

function source(table, query, timeColumn) {
  const [time, id] = [timeColumn, 'id'].map((column) => sql.ref(`${table.name}.${column}`));
  return ({ upTo, limit }) =>
    table.all(
      query
        .select(time.as('listedAt'))
        .$if(Boolean(upTo), (page) => page.where(sql`(${time}, ${id})`, '<=', sql`(${upTo.at}, ${upTo.id})`))
        .orderBy(time, 'desc')
        .orderBy(id, 'desc')
        .limit(limit),
    );
}

const onSite = (db, table, siteId) => table.select(db).where(`${table.name}.siteId`, '=', siteId);
const inFeed = (db, table, siteId) => onSite(db, table, siteId).where(`${table.name}.seq`, 'is not', null);

const liveGaugeIds = (db, siteId) =>
  db
    .selectFrom('gauges')
    .select('gauges.id')
    .where('gauges.siteId', '=', siteId)
    .where('gauges.seq', 'is not', null)
    .where('gauges.deletedAt', 'is', null);

const liveReplies = (db, siteId) =>
  onSite(db, replies, siteId)
    .innerJoin('readings', 'readings.id', 'replies.readingId')
    .select('readings.approval')
    .where('replies.deletedAt', 'is', null)
    .where('readings.deletedAt', 'is', null)
    .where('replies.gaugeId', 'in', liveGaugeIds(db, siteId));

export const activitySources = (db, siteId) => ({
  // Sensor, imported and purged readings have no `createdAt`.
  reading: source(readings, onSite(db, readings, siteId).where('createdAt', 'is not', null), 'createdAt'),
  edit: source(readingEdits, onSite(db, readingEdits, siteId), 'receivedAt'),
  reply: source(replies, liveReplies(db, siteId), 'createdAt'),
  gaugeAdded: source(gauges, inFeed(db, gauges, siteId), 'createdAt'),
  gaugeDeleted: source(gauges, inFeed(db, gauges, siteId).where('deletedAt', 'is not', null), 'deletedAt'),
  event: source(siteEvents, onSite(db, siteEvents, siteId), 'at'),
});

export const searchSources = (db, siteId, query) => ({
  comment: source(
    readings,
    commentedReadings(db)
      .selectAll()
      .where('gaugeId', 'in', liveGaugeIds(db, siteId))
      .where('deletedAt', 'is', null)
      .where(holdsWords(db, 'comment', query)),
    'takenAt',
  ),
  reply: source(replies, liveReplies(db, siteId).where(holdsWords(db, 'replies.text', query)), 'createdAt'),
});

/** The readings of a deleted gauge come back with it, and are not listed apart. */
export const deletedSources = (db, siteId, since) => ({
  gauge: source(gauges, inFeed(db, gauges, siteId).where('deletedAt', '>', since), 'deletedAt'),
  reading: source(
    readings,
    onSite(db, readings, siteId)
      .where('deletedAt', '>', since)
      // Compared as text, so that the site's index is used and not the gauges', which holds all their measurements.
      .where(
        sql`cast("gaugeId" as text)`,
        'in',
        liveGaugeIds(db, siteId)
          .clearSelect()
          .select(sql`cast(gauges.id as text)`.as('id')),
      ),
    'deletedAt',
  ),
});

/** A site's gauges as `{id, label, zone, status}`: all, or those whose label and zone hold the words of `query`. */
export function gaugeLabels(db, siteId, query) {
  return liveGaugeIds(db, siteId)
    .leftJoin('zones', 'zones.id', 'gauges.zoneId')
    .select(['gauges.label', 'gauges.status', 'zones.name as zone'])
    .$if(Boolean(query), (all) =>
      all.where(holdsWords(db, sql`(gauges.label || ' ' || coalesce(zones.name, ''))`, query)),
    )
    .execute();
}
