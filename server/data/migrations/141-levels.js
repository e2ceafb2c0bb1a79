import { sql } from 'kysely';
import { isSqlite } from '../dialect.js';
import { addColumns, createFeedTable, createIndex } from '../schemaKit.js';

const STILL_OPEN = Number.MAX_SAFE_INTEGER;

async function indexRunsByTheirEnd(db) {
  const end = isSqlite(db) ? sql`run->>'$.last.takenAt'` : sql`(run::json->'last'->>'takenAt')::bigint`;
  const runEnd = sql`coalesce(${end}, ${sql.lit(STILL_OPEN)})`;
  await addColumns(db, 'alerts', { runEnd: 'time' });
  await db.updateTable('alerts').set({ runEnd }).where('run', 'is not', null).execute();
  await createIndex(db, 'alerts', ['thresholdId', 'gaugeId', 'runEnd'], { sparse: true });
  await db.schema.dropIndex('alerts_thresholdId').execute();
  await db.schema.alterTable('thresholds').dropColumn('openSince').execute();
}

/** A level is worked out by the rules in domain/, which may change, so that is left to due work. */
async function scheduleFirstLevels(db) {
  for (const { siteId } of await db.selectFrom('thresholds').select('siteId').distinct().execute()) {
    const job = { id: `levels:${siteId}`, kind: 'levels', payload: JSON.stringify({ siteId }), account: 'server' };
    await db
      .insertInto('jobs')
      .values({ ...job, version: '', dueAt: 0, failures: 0 })
      .execute();
  }
}

export async function up(db) {
  await createFeedTable(db, 'triggers', {
    zoneId: 'id',
    type: 'text!',
    level: 'text!',
    series: 'text!',
    op: 'text!',
    value: 'real!',
    recipients: 'json!',
    action: 'text',
    enabled: 'flag!',
    resetMargin: 'real!',
    optedOut: 'json',
    createdAt: 'time!',
  });
  await addColumns(db, 'thresholds', { level: 'text', action: 'text' });
  await db.updateTable('thresholds').set({ level: 'red' }).execute();
  await addColumns(db, 'gauges', { level: 'text' });
  await scheduleFirstLevels(db);

  await addColumns(db, 'alerts', {
    code: 'text',
    params: 'json',
    level: 'text',
    action: 'text',
    acknowledgedAt: 'time',
    note: 'text',
    remindAt: 'time',
    reminders: 'integer',
  });
  await db.updateTable('alerts').set({ code: 'limit_crossed', level: 'red' }).where('kind', '=', 'threshold').execute();
  await createIndex(db, 'alerts', ['siteId', 'remindAt'], { sparse: true });
  await indexRunsByTheirEnd(db);
}
