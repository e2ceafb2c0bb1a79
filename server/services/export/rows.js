import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { figureAsRead } from '../../../domain/calibration.js';
import { groupBy } from '../../../domain/collections.js';
import { compensate } from '../../../domain/compensation.js';
import { exportColumns } from '../../../domain/exportColumns.js';
import { gaugeFigures } from '../../../domain/figures.js';
import { movementOf } from '../../../domain/movement.js';
import { byTakenAt } from '../../../domain/time.js';
import { displayUnit } from '../../../domain/units.js';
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

/** A figure that is stored in this display unit is left exactly as it is. */
function converterOf({ stored, symbol, show }) {
  const isStored = symbol === displayUnit(stored).symbol;
  return (value) => (isStored || value === null ? value : show(value));
}

/**
 * The rows of one export. `tableOf(gauges)` gives their `columns`, and `pages` of their approved readings, gauge by gauge
 * and oldest first. `namedPhotos` gathers each photo that a row has named.
 */
export function exportRows(db, { from, to, clock, choices }) {
  const namePhoto = photoNamer(clock.isoTime);
  const namedPhotos = [];

  function listPhoto(gauge, { storageKey, takenAt }) {
    const name = namePhoto(gauge.label, takenAt);
    namedPhotos.push({ name, storageKey, takenAt });
    return name;
  }

  function rowWriter(gauge) {
    const unit = gaugeFigures(gauge, choices);
    const [shown, degrees] = [unit, displayUnit('C', choices)].map(converterOf);
    return (reading, attached) => {
      const readUnit = unit.readUnit(reading);
      return {
        takenAt: reading.takenAt,
        gauge: gauge.label,
        value: shown(reading.value),
        compensatedValue: shown(compensate(gauge, reading)),
        movement: shown(movementOf(gauge, reading)),
        unit: unit.symbol,
        tempC: degrees(reading.tempC),
        tempOrigin: reading.tempOrigin,
        humidityPct: reading.humidityPct,
        source: reading.source,
        comment: reading.comment,
        photos: attached?.map((photo) => listPhoto(gauge, photo)).join('; '),
        gaugeId: gauge.id,
        asRead: readUnit.stored ? shown(figureAsRead(reading)) : figureAsRead(reading),
        asReadUnit: readUnit.symbol,
      };
    };
  }

  async function* pagesOf(gauge) {
    const attached = await photosByReading(db, gauge);
    const toRow = rowWriter(gauge);
    let page = [];
    do {
      // SQLite answers without a turn of the event loop, so a fast download would otherwise starve other requests.
      await letRequestsIn();
      page = await exportPage(db, gauge.id, { from, to, after: page.at(-1), limit: PAGE_SIZE });
      if (page.length > 0) yield page.map((reading) => toRow(reading, attached.get(reading.id)));
    } while (page.length === PAGE_SIZE);
  }

  async function* pagesOfAll(gauges) {
    for (const gauge of gauges) yield* pagesOf(gauge);
  }

  function tableOf(gauges) {
    const units = gauges.map(({ unit }) => unit);
    return { columns: exportColumns(units, clock.timeZone, choices), pages: pagesOfAll(gauges) };
  }

  return { tableOf, namedPhotos };
}
