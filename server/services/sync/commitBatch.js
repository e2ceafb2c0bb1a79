import { indexById } from '../../../domain/collections.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { readingEdits } from '../../data/readingEdits.js';
import { afterRulesChanged, forgetOutdatedRuns } from '../alerts/judge.js';
import { redoConditionsAfterEdits } from '../weather/redo.js';
import { redatePhotos } from '../photos/dates.js';
import { schedulePurge } from '../purge/purge.js';
import { recordReadings } from '../readings/record.js';
import { afterSitesChanged } from '../team/organisationSites.js';

// Gauges and readings are written together with all that derives from them.
const PLAIN_ENTITIES = Object.keys(FEED_TABLES).filter((entity) => entity !== 'gauge' && entity !== 'reading');

/** Writes what a sync's changes did, and all that follows from it. */
export async function commitBatch(transaction, batch) {
  for (const { before, after } of batch.changed('site')) if (!before) transaction.startSite(after.id);

  for (const entity of PLAIN_ENTITIES) {
    const changes = batch.changed(entity);
    const rowsWhere = (isNew) => changes.filter(({ before }) => (before === null) === isNew).map(({ after }) => after);
    await transaction.insert(FEED_TABLES[entity], rowsWhere(true));
    await transaction.save(FEED_TABLES[entity], rowsWhere(false));
  }

  await afterSitesChanged(transaction, batch.userId, batch.changed('site'));

  const gaugeChanges = batch.changed('gauge');
  const gauges = indexById(batch.all('gauge').map((gauge) => ({ ...gauge })));
  const ruleChanges = [...batch.changed('threshold'), ...batch.changed('trigger')];
  await forgetOutdatedRuns(transaction, ruleChanges);
  await recordReadings(transaction, gauges, batch.changed('reading'), { gaugeChanges, ruleChanges, publish: true });
  await redatePhotos(transaction, batch.changed('reading'));
  await readingEdits.insert(transaction.db, batch.history);
  await afterRulesChanged(transaction, ruleChanges);

  for (const { entity, after } of batch.deleted()) schedulePurge(transaction, entity, after);
  await redoConditionsAfterEdits(transaction, gaugeChanges, batch.changed('site'));
}
