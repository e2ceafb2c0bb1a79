import { randomUUID } from 'node:crypto';
import { GAUGE_SCHEMA } from '../../../domain/schemas/gauges.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { thresholds } from '../../data/thresholds.js';
import { conflict } from '../../errors.js';
import { afterRulesChanged } from '../alerts/judge.js';

const OF_THE_INSTRUMENT = ['type', 'model', 'unit', 'resolution', 'baseLengthMm', 'alphaPerC', 'refTempC'];

/** A gauge for the same instrument in another place. */
export function successorOf(present, { id, siteId, label }, now) {
  const carried = Object.fromEntries(OF_THE_INSTRUMENT.map((name) => [name, present[name]]));
  const fields = { ...GAUGE_SCHEMA.defaults, ...ENTITIES.gauge.initial, ...carried };
  return gauges.build({ ...fields, id, siteId, label, kind: 'connected', clocks: {}, createdAt: now });
}

/** Stores it, with copies of the thresholds of the gauge that it follows. */
export async function addSuccessor(transaction, gauge, present) {
  const { db, now } = transaction;
  for (const table of Object.values(FEED_TABLES)) {
    if (await table.byId(db, gauge.id)) throw conflict('This id belongs to another record');
  }
  await transaction.insert(gauges, [gauge]);
  const where = { gaugeId: gauge.id, siteId: gauge.siteId, optedOut: null, clocks: {}, createdAt: now };
  const copies = (await thresholds.whereAny(db, 'gaugeId', [present.id]))
    .filter(({ deletedAt }) => deletedAt === null)
    .map((rule) => ({ ...rule, ...where, id: randomUUID() }));
  if (copies.length === 0) return;
  await transaction.insert(thresholds, copies);
  await afterRulesChanged(
    transaction,
    copies.map((after) => ({ before: null, after })),
  );
}
