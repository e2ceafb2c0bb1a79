import { indexById } from '../../../domain/collections.js';
import { FEED_TABLES } from '../../data/feedTables.js';
import { readingEdits } from '../../data/readingEdits.js';
import { afterRulesChanged } from '../alerts/judge.js';
import { redoConditionsAfterEdits } from '../conditions/redo.js';
import { PURGED_ENTITIES, schedulePurge } from '../purge/purge.js';
import { recordReadings } from '../readings/record.js';

const PLAIN_ENTITIES = ['site', 'member', 'zone', 'reply', 'photo', 'threshold', 'alert'];

/** Writes what a sync's changes did, and all that follows from it. */
export async function commitDraft(transaction, draft) {
  for (const { before, after } of draft.changed('site')) if (!before) transaction.startSite(after.id);

  for (const entity of PLAIN_ENTITIES) {
    const changes = draft.changed(entity);
    const rowsWhere = (isNew) => changes.filter(({ before }) => (before === null) === isNew).map(({ after }) => after);
    await transaction.insert(FEED_TABLES[entity], rowsWhere(true));
    await transaction.save(FEED_TABLES[entity], rowsWhere(false));
  }

  const gaugeChanges = draft.changed('gauge');
  const gauges = indexById(draft.all('gauge').map((gauge) => ({ ...gauge })));
  const ruleChanges = draft.changed('threshold');
  await recordReadings(transaction, gauges, draft.changed('reading'), { gaugeChanges, ruleChanges, publish: true });
  await readingEdits.insert(transaction.db, draft.history);
  await afterRulesChanged(transaction, gauges, ruleChanges);

  for (const entity of PURGED_ENTITIES) {
    for (const { after } of draft.changed(entity))
      if (after.deletedAt !== null) schedulePurge(transaction, entity, after);
  }
  await redoConditionsAfterEdits(transaction, gaugeChanges, draft.changed('site'));
}
