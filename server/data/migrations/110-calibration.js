import { sql } from 'kysely';
import { isSqlite } from '../dialect.js';
import { addColumns } from '../schemaKit.js';

export async function up(db) {
  await addColumns(db, 'gauges', {
    zero: 'real',
    factor: 'real',
    resolution: 'real',
    passedBaselineIds: 'json',
    lastChange: 'json',
  });
  await addColumns(db, 'readings', { asRead: 'real' });
  await db.updateTable('gauges').set({ zero: 0, factor: 1 }).execute();

  const calibrations = new Map([...(await importedCalibrations(db)), ...(await sensorCalibrations(db))]);
  for (const [gaugeId, { zero, factor }] of calibrations) {
    await db.updateTable('gauges').set({ zero, factor }).where('id', '=', gaugeId).execute();
    const figure = sql`"value" / ${factor} + ${zero}`;
    const asRead = isSqlite(db) ? sql`round(${figure}, 9)` : sql`round((${figure})::numeric, 9)`;
    await db.updateTable('readings').set({ asRead }).where('gaugeId', '=', gaugeId).execute();
  }

  // Baselines and replacements may name deleted readings. They are put right as due work, so that phones hear of it
  // and false alerts are withdrawn.
  if (!(await db.selectFrom('gauges').select('id').limit(1).executeTakeFirst())) return;
  const kind = 'summariseGauges';
  await db.insertInto('jobs').values({ id: kind, kind, payload: '{}', version: kind, dueAt: 0, failures: 0 }).execute();
}

async function sensorCalibrations(db) {
  const linked = await db
    .selectFrom('sensors')
    .select(['gaugeId', 'offset', 'scale'])
    .where('deletedAt', 'is', null)
    .where((is) => is.or([is('offset', '!=', 0), is('scale', '!=', 1)]))
    .execute();
  return linked.map(({ gaugeId, offset, scale }) => [gaugeId, { zero: offset, factor: scale }]);
}

/** The offset of each gauge's last import. A scale may only be that file's unit, so such imports are passed over. */
async function importedCalibrations(db) {
  const done = await db
    .selectFrom('imports')
    .innerJoin('gauges', 'gauges.id', 'imports.gaugeId')
    .select(['gaugeId', 'options'])
    .where('imports.status', '=', 'done')
    .where('gauges.sensorId', 'is', null)
    .orderBy('imports.createdAt')
    .execute();
  return [...new Map(done.map(({ gaugeId, options }) => [gaugeId, JSON.parse(options)]))]
    .filter(([, { offset, scale }]) => offset !== 0 && scale === 1)
    .map(([gaugeId, { offset }]) => [gaugeId, { zero: offset, factor: 1 }]);
}
