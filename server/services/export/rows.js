import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { figureAsRead } from '../../../domain/calibration.js';
import { groupBy } from '../../../domain/collections.js';
import { compensate } from '../../../domain/compensation.js';
import { UNIT_SYMBOLS } from '../../../domain/gauges.js';
import { movementOf } from '../../../domain/movement.js';
import { byTakenAt } from '../../../domain/time.js';
import { photos } from '../../data/photos.js';
import { exportPage } from '../../data/readings.js';
import { photoNamer } from './names.js';

// A page is all that an export holds in memory, and all that another request has to wait for.
export const PAGE_SIZE = 500;

async function photosByReading(db, gauge) {
  const all = await photos.whereAny(db, 'gaugeId', [gauge.id]);
  const stored = all.filter(({ deletedAt, storageKey }) => deletedAt === null && storageKey !== null);
  return groupBy(stored.sort(byTakenAt), ({ readingId }) => readingId);
}

/**
 * The rows of one export. `pagesOf(gauge)` yields a gauge's approved readings, oldest first, keyed as `exportColumns`
 * is. `namedPhotos` gathers each photo that a row has named.
 */
export function exportRows(db, { from, to }) {
  const namePhoto = photoNamer();
  const namedPhotos = [];

  function listPhoto(gauge, { storageKey, takenAt }) {
    const name = namePhoto(gauge.label, takenAt);
    namedPhotos.push({ name, storageKey, takenAt });
    return name;
  }

  const toRow = (gauge, reading, attached) => ({
    takenAt: reading.takenAt,
    gauge: gauge.label,
    value: reading.value,
    compensatedValue: compensate(gauge, reading),
    movement: movementOf(gauge, reading),
    unit: UNIT_SYMBOLS[gauge.unit],
    tempC: reading.tempC,
    tempOrigin: reading.tempOrigin,
    humidityPct: reading.humidityPct,
    source: reading.source,
    comment: reading.comment,
    photos: attached?.map((photo) => listPhoto(gauge, photo)).join('; '),
    gaugeId: gauge.id,
    asRead: figureAsRead(reading),
  });

  async function* pagesOf(gauge) {
    const attached = await photosByReading(db, gauge);
    let page = [];
    do {
      // SQLite answers without a turn of the event loop, so a fast download would otherwise starve other requests.
      await letRequestsIn();
      page = await exportPage(db, gauge.id, { from, to, after: page.at(-1), limit: PAGE_SIZE });
      if (page.length > 0) yield page.map((reading) => toRow(gauge, reading, attached.get(reading.id)));
    } while (page.length === PAGE_SIZE);
  }

  return { pagesOf, namedPhotos };
}
