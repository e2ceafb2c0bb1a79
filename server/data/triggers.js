import { distinct, groupBy } from '../../domain/collections.js';
import { builtOnce } from './builtOnce.js';
import { isAnyOf } from './dialect.js';
import { defineFeedTable } from './table.js';
import { RULE_COLUMNS, thresholds } from './thresholds.js';

export const triggers = defineFeedTable('trigger', 'triggers', { zoneId: 'plain', type: 'plain', ...RULE_COLUMNS });

export const RULE_TABLES = [thresholds, triggers];

const onSites = (db, table, siteIds) =>
  table
    .select(db)
    .where(isAnyOf(db, 'siteId', siteIds))
    .where('seq', 'is not', null);
const triggersOnSites = builtOnce((db, siteIds) => onSites(db, triggers, siteIds), triggers.decode);

/** The rows of one of the `RULE_TABLES` on these sites, deleted ones too. */
export const rulesOnSites = (db, table, siteIds) => table.all(onSites(db, table, siteIds));

/** Gives `rulesNear(gauge)` for these gauges: its thresholds and all its site's triggers, for domain/levels.js to pick from. */
export async function loadRules(db, gauges) {
  if (gauges.length === 0) return () => [];
  const own = groupBy(await thresholds.whereAny(db, 'gaugeId', distinct(gauges, 'id')), ({ gaugeId }) => gaugeId);
  const shared = groupBy(await triggersOnSites(db, distinct(gauges, 'siteId')), ({ siteId }) => siteId);
  return ({ id, siteId }) => [...(own.get(id) ?? []), ...(shared.get(siteId) ?? [])];
}
