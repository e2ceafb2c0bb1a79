import { indexById } from '../../../domain/collections.js';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { toIso } from '../../../domain/time.js';
import { UNDER_A_GAUGE } from '../../data/feedTables.js';
import { gauges } from '../../data/gauges.js';
import { photos } from '../../data/photos.js';
import { readingEdits } from '../../data/readingEdits.js';
import { readings } from '../../data/readings.js';
import { replies } from '../../data/replies.js';
import { deletedSources } from '../../data/siteLog.js';
import { zones } from '../../data/zones.js';
import { conflict, gone, notFound } from '../../errors.js';
import { redoConditions } from '../weather/redo.js';
import { republish } from '../feed/republish.js';
import { isPastRetention, RETENTION } from '../purge/purge.js';
import { historyEntry } from '../readings/history.js';
import { recordReadings } from '../readings/record.js';
import { writeAs } from '../access.js';
import { noteEvent } from '../siteEvents.js';
import { mergedPage } from './paging.js';

export const UNDELETED = { deletedAt: null, deletedBy: null };

const deletion = ({ deletedAt, deletedBy }) => ({ deletedBy, restorableUntil: toIso(deletedAt + RETENTION) });

const PRESENTERS = {
  gauge: (gauge) => ({ entity: 'gauge', gaugeId: gauge.id, readingCount: gauge.readingCount, ...deletion(gauge) }),
  reading: (reading) => ({
    entity: 'reading',
    gaugeId: reading.gaugeId,
    readingId: reading.id,
    value: reading.value,
    takenAt: toIso(reading.takenAt),
    comment: reading.comment,
    ...deletion(reading),
  }),
};

export const listDeleted = ({ db, now }, site, page) =>
  mergedPage(db, deletedSources(db, site.id, now() - RETENTION), PRESENTERS, page);

/** False for a record that is there already, so that a repeated request is harmless. */
export function needsRestoring(record, siteId, now, thing) {
  if (record?.siteId !== siteId) throw notFound(thing);
  if (record.deletedAt === null) return false;
  if (isPastRetention(record, now)) throw gone(`This ${thing} was deleted over ${RETENTION_DAYS} days ago`);
  return true;
}

export function restoreReading(app, userId, site, readingId) {
  return writeAs(app, { userId, siteId: site.id, needed: 'engineer' }, async (transaction) => {
    const before = await readings.byId(transaction.db, readingId);
    if (!needsRestoring(before, site.id, transaction.now, 'reading')) return {};
    const gauge = await gauges.byId(transaction.db, before.gaugeId);
    if (gauge.deletedAt !== null) throw conflict("Restore this reading's gauge first");

    await recordReadings(transaction, indexById([gauge]), [{ before, after: { ...before, ...UNDELETED } }]);
    await readingEdits.insert(transaction.db, [
      historyEntry(before, { userId, action: 'restored', now: transaction.now }),
    ]);
    // Phones dropped these with the reading.
    for (const table of [replies, photos])
      await transaction.save(table, await table.whereAny(transaction.db, 'readingId', [readingId]));
    return {};
  });
}

export function restoreGauge(app, userId, site, gaugeId) {
  return writeAs(app, { userId, siteId: site.id, needed: 'engineer' }, async (transaction) => {
    const before = await gauges.byId(transaction.db, gaugeId);
    if (!needsRestoring(before, site.id, transaction.now, 'gauge')) return {};
    const zone = before.zoneId && (await zones.byId(transaction.db, before.zoneId));
    const after = { ...before, ...UNDELETED, zoneId: zone?.deletedAt === null ? zone.id : null };

    await recordReadings(transaction, indexById([after]), [], { gaugeChanges: [{ before, after }] });
    for (const entity of UNDER_A_GAUGE) await republish(transaction, after, entity);
    await redoConditions(transaction, gaugeId, { keepWeather: true });
    // The gauge's row no longer tells of its deletion, so the activity keeps it.
    const event = { siteId: site.id, gaugeId };
    await noteEvent(transaction, { ...event, action: 'gauge-deleted', doneBy: before.deletedBy, at: before.deletedAt });
    await noteEvent(transaction, { ...event, action: 'gauge-restored', doneBy: userId });
    return {};
  });
}
